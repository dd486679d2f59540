const ALERT_LINK_PATTERN = /^tercet:\/\/notification\/?\?([\w=&-]+)$/;

/** Returns the press data that the link of an alert email holds, or null for any other URL. */
export function parseAlertLink(url) {
  const [, query = ''] = ALERT_LINK_PATTERN.exec(url) ?? [];
  const press = Object.fromEntries(query.split('&').map((parameter) => parameter.split('=')));
  return press.workspaceId ? press : null;
}
