import { API_ROUTES, REQUEST_BODY_BYTES } from '@scorer/core/sync/relay/api';
import express from 'express';
import { answerWith, describeHub } from '../controllers/hub.controller.js';

export function hubRoutes(hub, settings) {
  const router = express.Router();
  const jsonBody = express.json({ limit: REQUEST_BODY_BYTES, type: () => true });
  for (const { method, path, answer } of API_ROUTES) {
    router[method.toLowerCase()](path, jsonBody, answerWith(answer, hub, settings));
  }
  return router.get('/config', describeHub(settings));
}
