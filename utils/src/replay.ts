// Runs recordings through the app's track filter and prints one line of totals for each.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { distanceSportSchema } from '@eqt/core/api/common';
import { replayTrack, summariseTrack } from '@eqt/core/track/track';

const USAGE = `Usage: npm run -s replay -- <file.json>...
Each file holds {"sport":"run"|"ride","fixes":[{"t","lat","lon","altM","accuracyM"}],"pauses":[[fromMs,toMs]]}`;

const optionalNumber = z.number().nullable().default(null);
const epochMs = z.number().min(0).max(Date.UTC(9999, 0));

const recordingSchema = z.object({
  sport: distanceSportSchema,
  fixes: z.array(
    z.object({
      t: z.number(),
      lat: z.number(),
      lon: z.number(),
      altM: optionalNumber,
      accuracyM: optionalNumber,
    }),
  ),
  pauses: z
    .array(
      z
        .tuple([epochMs, epochMs])
        .refine(([from, to]) => from <= to, 'must not end before it starts'),
    )
    .default([]),
});

function replay(path: string): string {
  // npm runs scripts from the project's root; INIT_CWD is where the command was typed.
  const text = readFileSync(resolve(process.env.INIT_CWD ?? '', path), 'utf8');
  const { sport, fixes, pauses } = recordingSchema.parse(
    JSON.parse(text.trimStart()),
  );
  const { distanceM, elevGainM, movingSec } = summariseTrack(
    replayTrack(sport, fixes, pauses),
  );
  return JSON.stringify({ distanceM, elevGainM, movingSec });
}

function explain(error: unknown): string {
  const issue = error instanceof z.ZodError && error.issues[0];
  if (issue)
    return `${z.core.toDotPath(issue.path) || 'the file'}: ${issue.message}`;
  if (error instanceof SyntaxError) return `not JSON: ${error.message}`;
  return error instanceof Error ? error.message : String(error);
}

const paths = process.argv.slice(2);
if (paths.includes('--help')) {
  console.log(USAGE);
} else if (!paths.length) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  for (const path of paths) {
    try {
      console.log(replay(path));
    } catch (error) {
      // Stopping keeps every printed line beside its file.
      console.error(`${path}: ${explain(error)}`);
      process.exitCode = 1;
      break;
    }
  }
}
