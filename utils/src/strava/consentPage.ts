const page = (title: string, body: string): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  body { font: 17px/1.5 system-ui, sans-serif; margin: 0; background: #f6f5f5; color: #141823 }
  main { max-width: 24rem; margin: 2rem auto; padding: 1.5rem; background: #fff }
  label, button, select { display: block; width: 100%; min-height: 44px; margin-top: .75rem; font: inherit }
  button { border: 1px solid #b25115; border-radius: 4px; background: #fff; color: #b25115; font-weight: 700 }
  button[value=grant] { background: #b25115; color: #fff }
</style>
<main><h1>${title}</h1>${body}</main>`;

/** The form posts to its own address, so nothing from the query is written into the page. */
export const consentPage = (athleteIds: number[]): string =>
  page(
    'Strava stand-in',
    `<p>This is not Strava. Endurance Quest Tracker asks for access to a made-up account.</p>
<form method="post">
  <label>Athlete <select name="athlete">${athleteIds.map(id => `<option>${id}</option>`).join('')}</select></label>
  <label><input type="checkbox" name="activities" checked> View data about your activities</label>
  <label><input type="checkbox" name="private" checked> View data about your private activities</label>
  <button name="answer" value="grant">Authorize</button>
  <button name="answer" value="refuse">Cancel</button>
</form>`,
  );

export const capacityPage = page(
  'Error 403',
  '<p>Limit of connected athletes exceeded.</p>',
);

export const outagePage = page('Strava is temporarily unavailable', '');
