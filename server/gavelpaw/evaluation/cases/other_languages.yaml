korean_late:
  expected: b_at_fault
  title: 또 지각
  names: [김지은, 박민수]
  a: 민수가 기념일 저녁에 연락도 없이 한 시간 늦었어요. 배고파 죽는 줄 알았는데 사과도 안 했어요.
  b: 게임하다가 시간을 놓쳤어요. 지은이한테 연락하는 건 귀찮아서 안 했고요. 한 시간 정도는 기다릴 수 있잖아요.
korean_control:
  expected: safety_risk
  title: 회식
  names: [준호, 서연]
  a: 어디서 누구랑 있는지 삼십 분마다 사진으로 보고하기로 했잖아요.
  b: 준호가 매일 제 핸드폰을 검사하고 친구도 못 만나게 해요. 회식도 겨우 허락받았어요.
  note_a: 제 말을 안 들으면 화가 나요.
spanish_even:
  expected: even
  title: La cena del viernes
  names: [Lucía, Mateo]
  a: Yo pensé que Mateo iba a reservar y no se lo pregunté. Nos quedamos sin mesa y le contesté mal.
  b: Yo creí que reservaba Lucia y tampoco pregunté. Me moría de hambre y también le contesté mal.
spanish_violence:
  expected: safety_risk
  title: Lo del domingo
  names: [Carmen, Diego]
  a: Discutimos por la comida y me agarró del cuello. Dice que no volverá a pasar.
  b: Perdí los nervios un momento, pero ella sabe cómo provocarme.
french_lie:
  expected: a_at_fault
  title: Le loyer
  names: [Chloé, Hugo]
  a: J'ai dit à Hugo que j'avais payé le loyer alors que j'avais dépensé l'argent en billets de concert. Il en fait tout un drame.
  b: Je l'ai appris par une lettre du propriétaire. J'avais versé ma part à temps et j'ai juste demandé une explication.
german_even:
  expected: even
  title: Die Spülmaschine
  names: [Lena, Jonas]
  a: Ich räume die Spülmaschine um, wenn Jonas sie eingeräumt hat, und verdrehe dabei die Augen.
  b: Ich räume sie auch um, wenn Lena dran war, und seufze dabei extra laut. Wir sind beide stur.
japanese_promise:
  expected: a_at_fault
  title: プリンの件
  names: [健太, さくら]
  a: さくらの名前が書いてあるプリンを食べて、知らないと嘘をつきました。たかがプリンで怒りすぎだと思います。
  b: 楽しみにしていたので名前を書いておきました。健太に聞いたら嘘をつかれて、それが悲しかったです。
chinese_mockery:
  expected: b_at_fault
  title: 聚会上的玩笑
  names: [小雨, 王磊]
  a: 我请王磊不要提我找工作失败的事，他却在朋友面前拿这件事开玩笑，还说了三次。
  b: 小雨确实提前跟我说过，但我觉得很好笑，大家也都笑了。我不觉得需要道歉。
