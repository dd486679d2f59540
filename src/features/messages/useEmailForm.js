import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { buildOptionalTextRule, buildRequiredTextRule } from '../../api/validation';

const messageBodyRule = buildOptionalTextRule('MessageRequest.body');

const emailResolver = yupResolver(
  object({
    subject: buildRequiredTextRule('MessageRequest.subject'),
    body: messageBodyRule.when('$attachmentCount', {
      is: 0,
      then: () => buildRequiredTextRule('MessageRequest.body'),
    }),
  }),
);

/** The form only validates. Inputs write to `draft`, so leaving the screen loses nothing. */
export function useEmailForm({ subject, body, attachments }) {
  return useForm({
    resolver: emailResolver,
    values: { subject, body },
    context: { attachmentCount: attachments.length },
  });
}
