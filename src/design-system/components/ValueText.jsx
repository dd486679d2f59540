import { insertBreakOpportunities } from '../../utils/lineBreaks';
import { useCopyText } from '../hooks/useCopyText';
import { Typography } from './Typography';

/**
 * Typography for a `value` that the user can copy with a long press. A long email address or URL
 * wraps at its punctuation.
 */
export function ValueText({ value, isCopyable = true, ...textProps }) {
  const copyText = useCopyText();
  const text = insertBreakOpportunities(value);

  // The system's selection would also copy the invisible characters.
  const copyProps =
    text === value ? { selectable: true } : { role: 'none', onLongPress: () => copyText(value) };

  return (
    <Typography {...(isCopyable && copyProps)} {...textProps}>
      {text}
    </Typography>
  );
}
