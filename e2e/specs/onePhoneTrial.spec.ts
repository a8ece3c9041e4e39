import { DEFAULT_CONTENT } from '../fixtures/content';
import { expect, test } from '../fixtures/test';

const { statement, reply, privateNote } = DEFAULT_CONTENT;

test.beforeEach(async ({ phone, couple }) => {
  await phone.launch(couple.jamie);
  await phone.tap('One-phone trial');
  await phone.form.finishTurnA();
});

test('a restart during Turn B returns to the handover and keeps both sides hidden', async ({
  phone,
}) => {
  await phone.form.writeTurnB();

  await phone.restart();
  await phone.tap(/Unfinished one-phone trial$/);

  await phone.expectText('no peeking');
  await phone.expectAbsent(statement);
  await phone.tap('I’m Riley');
  await phone.expectText('Your side is saved');
  await phone.expectAbsent(reply);
  await phone.tap('Ask Judge Miso');
  await phone.case.expandStatements();
  await phone.expectText(statement);
  await phone.expectText(reply);
});

test('going back from Turn B never shows Turn A', async ({ phone }) => {
  await phone.form.writeTurnB();

  await phone.goBack();
  await phone.expectAbsent(statement);
  await phone.tap('One-phone trial');

  await phone.expectText('no peeking');
  await phone.expectAbsent(statement);
  await phone.expectAbsent(privateNote);
});

test('cancelling discards Turn A and spends no energy', async ({ phone, couple }) => {
  await phone.tap('Cancel trial');
  await phone.tapInDialog('Delete and leave');

  await phone.tap('One-phone trial');

  await phone.form.expectStatement('');
  expect(await couple.jamie.getBalance()).toBe(3);
});
