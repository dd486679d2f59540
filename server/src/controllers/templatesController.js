import * as templatePreview from '../services/mail/templates/templatePreview.js';
import { sendData } from './responses.js';

export async function previewTemplate({ context, body }, response) {
  sendData(response, await templatePreview.previewTemplate(context, body));
}
