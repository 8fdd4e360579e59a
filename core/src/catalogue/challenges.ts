import type { ChallengeTemplate } from '../api/challenges';
import { Refusal } from '../refusal';
import templates from './challenges.json' with { type: 'json' };

export const challengeTemplates: ChallengeTemplate[] = templates;

export const findChallengeTemplate = (
  id: string,
): ChallengeTemplate | undefined =>
  challengeTemplates.find(template => template.id === id);

export function templateOf(attempt: { templateId: string }): ChallengeTemplate {
  const template = findChallengeTemplate(attempt.templateId);
  if (!template) {
    throw new Refusal(404, 'not_found', 'There is no such challenge.');
  }
  return template;
}
