import { z } from 'zod';

export function messageOf(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues
      .map(issue => `${issue.path.join('.')} ${issue.message}`.trim())
      .join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}
