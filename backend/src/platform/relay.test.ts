import { expect, it } from 'vitest';
import { createAssembler } from './relay';

const pieces = (sender: string, from: number, ...parts: string[]) =>
  parts.map((part, index) => ({
    sender,
    number: from + index,
    isFirst: index === 0,
    isLast: index === parts.length - 1,
    data: btoa(part),
  }));

function assemble(arriving: ReturnType<typeof pieces>) {
  const heard: string[] = [];
  const onGap = () => heard.push('gap');
  arriving.forEach(createAssembler({ onMessage: (text: string) => heard.push(text), onGap }));
  return heard;
}

it('keeps the pieces of two senders apart', () => {
  const [a, b] = [pieces('a', 0, '["o', 'ne"]'), pieces('b', 7, '["two",', '"three"]')];
  expect(assemble([a[0], b[0], a[1], b[1]])).toEqual(['one', 'two', 'three']);
});

it('reports a lost piece, drops its message, and goes on', () => {
  const [first, , last] = pieces('a', 0, '["o', 'n', 'e"]');
  expect(assemble([first, last, ...pieces('a', 3, '["two"]')])).toEqual(['gap', 'two']);
});

it('ignores the end of a message that began before it listened', () => {
  const [, last] = pieces('a', 0, '["o', 'ne"]');
  expect(assemble([last, ...pieces('a', 2, '["two"]')])).toEqual(['two']);
});
