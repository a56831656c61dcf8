import {
  contentItemSchema,
  MINUTE,
  type ContentItem,
  type Feedback,
} from '@ttr/contract';
import { request, type Resource } from '../../../core/backend';

export const contentResource: Resource<ContentItem[]> = {
  path: '/content',
  schema: contentItemSchema.array(),
  freshMs: MINUTE,
};

/** Safe to repeat: the backend stores an id once. */
export const sendFeedback = ({ id, category, text, appVersion }: Feedback) =>
  request({
    method: 'POST',
    path: '/feedback',
    body: { id, category, text, appVersion },
  });
