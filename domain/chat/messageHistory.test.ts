import { buildMessage, buildMessages } from '../../test/builders/familyStudio';
import { appendEarlierPage, isGroupContinued, mergeLatestPage } from './messageHistory';

const history = { messages: buildMessages(100, 41), hasEarlierMessages: true };

describe('mergeLatestPage', () => {
  it('has no earlier messages after a partial first page', () => {
    expect(mergeLatestPage(null, buildMessages(3, 1)).hasEarlierMessages).toBe(false);
  });

  it('keeps the messages that leave the newest page', () => {
    expect(mergeLatestPage(history, buildMessages(105, 76)).messages).toEqual(
      buildMessages(105, 41),
    );
  });

  it('takes the read state from the newest page', () => {
    const latestPage = [buildMessage(100, { readAt: 1 }), ...buildMessages(99, 71)];
    expect(mergeLatestPage(history, latestPage).messages[0]?.readAt).toBe(1);
  });

  it('restarts from a page that would leave a gap', () => {
    expect(mergeLatestPage(history, buildMessages(150, 121))).toEqual({
      messages: buildMessages(150, 121),
      hasEarlierMessages: true,
    });
  });
});

describe('appendEarlierPage', () => {
  it('ends the history at a partial page', () => {
    expect(appendEarlierPage(history, buildMessage(41), buildMessages(40, 35))).toEqual({
      messages: buildMessages(100, 35),
      hasEarlierMessages: false,
    });
  });

  it('ignores a page whose cursor is no longer the oldest message', () => {
    expect(appendEarlierPage(history, buildMessage(71), buildMessages(70, 41))).toBe(history);
  });
});

it.each([
  ['the same sender within five minutes', buildMessage(300_000), true],
  ['a longer interval', buildMessage(300_001), false],
  ['the other sender', buildMessage(1, { senderRole: 'teacher' }), false],
  ['no next message', undefined, false],
])('isGroupContinued handles %s', (_, nextMessage, expected) => {
  expect(isGroupContinued(buildMessage(0), nextMessage)).toBe(expected);
});
