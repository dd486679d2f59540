import EmailReplyParser from 'email-reply-parser';

// The parser's patterns can take cubic time, so it reads a bounded sample of the text.
const MAX_SAMPLE_LENGTH = 6000;
const MAX_SAMPLE_LINE_COUNT = 300;
const MAX_SAMPLE_LINE_LENGTH = 200;

function countWords(text) {
  return text.match(/\S+/g)?.length ?? 0;
}

function takeSampleLines(lines) {
  const shortLines = lines
    .slice(0, MAX_SAMPLE_LINE_COUNT)
    .map((line) => line.slice(0, MAX_SAMPLE_LINE_LENGTH));
  return shortLines.join('\n').slice(0, MAX_SAMPLE_LENGTH).split('\n');
}

/** Returns the index of the line at which the trailing quoted history starts, or -1. */
function findQuoteLineIndex(sampleLines) {
  const fragments = new EmailReplyParser().read(sampleLines.join('\n')).getFragments();

  // A quote with the sender's own text after it is part of the answer, and stays in the body.
  const lastVisibleIndex = fragments.findLastIndex((fragment) => !fragment.isHidden());
  const quoteIndex = fragments.findIndex(
    (fragment, index) => index > lastVisibleIndex && fragment.isQuoted(),
  );
  if (quoteIndex === -1) {
    return -1;
  }

  // The parser changes white space, so words are the only stable measure of a position.
  const bodyWordCount = countWords(fragments.slice(0, quoteIndex).join('\n'));
  let wordCount = 0;
  return sampleLines.findIndex((line) => {
    wordCount += countWords(line);
    return wordCount > bodyWordCount;
  });
}

function hasUnquotedTextAfterSample(lines, sampleLineCount) {
  const [firstLine, ...otherLines] = lines.slice(sampleLineCount - 1).filter(Boolean);
  return firstLine?.startsWith('>') && otherLines.some((line) => !line.startsWith('>'));
}

/** Splits `text` at its quoted history. The two parts together keep every word. */
export function splitQuotedText(text) {
  const lines = text.split('\n');
  const sampleLines = takeSampleLines(lines);
  const quoteLineIndex = findQuoteLineIndex(sampleLines);
  if (quoteLineIndex <= 0 || hasUnquotedTextAfterSample(lines, sampleLines.length)) {
    return { body: text, quotedText: '' };
  }
  return {
    body: lines.slice(0, quoteLineIndex).join('\n').trim(),
    quotedText: lines.slice(quoteLineIndex).join('\n'),
  };
}
