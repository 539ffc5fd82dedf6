import type { Routes } from '../routes';

interface Page {
  title: string;
  sections: Record<string, string>;
}

const HELP: Page = {
  title: 'Help',
  sections: {
    'Your first bet':
      'Open a calculator and enter the back stake, the back odds and the lay odds. Place the lay stake that it shows at your exchange, then choose Save as bet.',
    Settling:
      'When the event ends, open the bet in the Tracker and pick the outcome. If an account paid a different amount, such as a cash-out, override that side. A settled bet can be reopened.',
    'Profit by account':
      'A matched bet wins at one account and loses at the other, so each account shows its own side. The Dashboard adds them up in your home currency.',
    'Working offline':
      'Bets are saved on your device first. A crossed-out cloud marks those that the server does not have yet. They are sent when you reconnect, and signing out keeps them.',
    'Safer gambling':
      'Only stake what you can afford to lose. In Great Britain, the National Gambling Helpline is free on 0808 8020 133.',
  },
};

const TERMS: Page = {
  title: 'Terms and privacy',
  sections: {
    'Who may use it': 'You must be 18 or over, and betting must be legal where you are.',
    'What it does':
      'The app works out stakes and keeps your records. It places no bets and holds no money. Its figures and its assistant are education, not advice: check odds, stakes and each offer’s terms before you bet.',
    'What is stored':
      'This server keeps your email address, a hash of your password, your settings, your premium status, and the accounts, bets and free bets that you log. No other user can see them. Questions to the assistant are sent to this server, and on to a language model if its operator has set one up. Crash reports, where switched on, hold no bet or chat text.',
    'Deleting your data':
      'Delete account, in Settings, removes everything that this server holds about you, and the copy on that device. The operator’s backups may hold a copy until they expire.',
  },
};

const render = ({ title, sections }: Page) => `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Matched Betting Tracker</title>
<style>
  :root { color-scheme: light dark; background: light-dark(#f3efe6, #0c0b0a); color: light-dark(#19191c, #f3f0e8) }
  main { font: 17px/1.5 system-ui, sans-serif; max-width: 36rem; margin: auto; padding: 12px }
  h2 { font-size: 20px; margin: 28px 0 0 }
  p { margin: 4px 0 }
</style>
<main>
<h1>${title}</h1>
${Object.entries(sections)
  .map(([heading, text]) => `<h2>${heading}</h2><p>${text}</p>`)
  .join('\n')}
</main>
</html>`;

/** The app always links here, so an operator can point these elsewhere without a new release. */
export const pageRoutes: Routes = (app, { config }) => {
  const addPage = (path: string, page: Page, elsewhere: string | undefined) =>
    app.get(path, { config: { ownPage: true } }, async (_request, reply) =>
      elsewhere ? reply.redirect(elsewhere) : reply.type('text/html; charset=utf-8').send(render(page)),
    );
  addPage('/help', HELP, config.HELP_URL);
  addPage('/terms', TERMS, config.TERMS_URL);
};
