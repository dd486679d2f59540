import { Notice } from '../components/Notice';

/** Renders nothing without a `message`. Other props go to Notice. */
export function ErrorNotice({ message, ...noticeProps }) {
  if (!message) {
    return null;
  }
  return <Notice tone="danger" message={message} {...noticeProps} />;
}
