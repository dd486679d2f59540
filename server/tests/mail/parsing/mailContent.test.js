import { MailParser } from 'mailparser';
import { expect, onTestFinished, test, vi } from 'vitest';
import { decodeMail } from '../../../src/services/mail/parsing/mailContent.js';

test('parses mail outside the main thread', async () => {
  const writeSpy = vi.spyOn(MailParser.prototype, 'write');
  onTestFinished(() => writeSpy.mockRestore());

  const { content } = await decodeMail(Buffer.from('Content-Type: text/html\r\n\r\n<p>Order</p>'));

  expect(content.text).toBe('Order');
  expect(writeSpy).not.toHaveBeenCalled();
});
