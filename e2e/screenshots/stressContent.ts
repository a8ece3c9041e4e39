import { type Content, DEFAULT_CONTENT, repeatToLength } from '../fixtures/content';

/** Every text at its length limit, with one name that has no break opportunity. */
export const LONGEST_CONTENT: Content = {
  nameA: 'Maximiliana-Wolfgang',
  nameB: 'Mmadubuchukwuwemmama',
  title: 'Why we were WAY late for Mum’s wedding!!',
  statement: repeatToLength(`${DEFAULT_CONTENT.statement} `, 1000),
  reply: repeatToLength(`${DEFAULT_CONTENT.reply} `, 1000),
  privateNote: repeatToLength(`${DEFAULT_CONTENT.privateNote} `, 500),
};

export const EMOJI_CONTENT: Content = {
  nameA: '👩🏽‍🍳 Jamie',
  nameB: '🇰🇷🐻💕',
  title: '🍳🧽 THE PAN 😤😤😤',
  statement:
    'I said I’d wash it 🧼🫧 after my call 📞 and then 🙄 I got the speech 🗣️🗣️🗣️ again 😭',
  reply: 'Three days 🗓️ in the sink 🤢🤢 and I needed it for dinner 🍝👨‍👩‍👧‍👦 so I washed it 💅🏾',
  privateNote: '🥺👉👈 work is scary',
};

export const KOREAN_CONTENT: Content = {
  nameA: '김민지',
  nameB: '남궁서준',
  title: '사흘째 싱크대에 있는 프라이팬 사건',
  statement:
    '통화가 끝나면 프라이팬을 닦겠다고 했는데 통화가 길어졌어요. 나와 보니 서준이가 이미 닦아 놓고 저한테 약속을 한 번도 안 지킨다고 했어요.',
  reply: '화요일부터 금요일까지 싱크대에 그대로 있었어요. 저녁을 해야 해서 또 제가 닦았어요.',
  privateNote: '요즘 회사 일 때문에 마음이 불안해요.',
};
