import { notifyResponsibleMembers } from '../../core/notifications/notifications.js';
import { queryRows } from '../../core/records/transactions.js';

/**
 * Call it before automatic mail. It returns true when the form post that caused the mail was past
 * a limit, and then notifies the marketers and admins, once a day.
 */
export async function withholdFormMail(context) {
  if (context.formMailState !== 'limited') {
    return false;
  }

  const updatedRows = await queryRows(
    context,
    `UPDATE workspaces SET form_mail_limited_on = current_date
     WHERE id = $workspaceId AND form_mail_limited_on IS DISTINCT FROM current_date
     RETURNING id`,
  );
  if (updatedRows.length > 0) {
    const notification = { kind: 'form_mail_limited', title: context.workspace.name };
    await notifyResponsibleMembers(context, { permission: 'marketing.edit' }, notification);
  }
  return true;
}
