import express, { Router } from 'express';
import { finishAuthorization } from '../controllers/oauthController.js';
import { answerChallenge, receiveEvent } from '../controllers/webhooksController.js';
import { limitPublicRequests } from '../middleware/rateLimit.js';

// A signature covers the exact bytes. Events are not rate limited, because each network sends
// every workspace's events from a few addresses.
const readRawBody = express.raw({ type: () => true, limit: '1mb' });

export const vendorCallbacksRouter = Router()
  .get('/oauth/:provider/callback', limitPublicRequests, finishAuthorization)
  .get('/webhooks/:provider', answerChallenge)
  .post('/webhooks/:provider', readRawBody, receiveEvent);
