import * as templatePreview from '../services/mail/templates/templatePreview.js';
import { previewSurveyTemplate } from '../services/support/surveys/surveys.js';
import { sendData } from './responses.js';

export async function previewTemplate({ context, body }, response) {
  const buildPreview =
    body.kind === 'survey' ? previewSurveyTemplate : templatePreview.previewTemplate;
  sendData(response, await buildPreview(context, body));
}
