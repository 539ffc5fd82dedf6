const SELF_HARM =
  /suicid|(kill|hurt|harm)(ing)? myself|self.?harm|end (it all|my life)|want to die|(don'?t|do not) want to (live|be here|be alive)|no (point|reason) (in |to )?(living|live|going on)/;

const TROUBLE = new RegExp(
  [
    "(can'?t|cannot|can not|unable to|struggling to) (stop|quit|control|afford|pay|sleep|cope)",
    '(want|need|trying|help me|how (do|can) i|how to) (to )?(stop|quit|give up|cut down)( on)?( (gambling|betting)|\\W*$)',
    'anxious|panic|feel(ing)? (sick|awful|terrible|guilty)|(spen[dt]|los|gambl)\\w* (\\w+ )?(too much|all (of )?(my|our|his|her))',
    '(husband|wife|partner|son|daughter|dad|mum|friend)\\W.{0,20}gambl',
    'addict|compulsive|out of control|desperate|depress|hopeless|ruin(ed|ing) my|ashamed|relapse',
    '(gambling|betting) (problem|habit|too much)|problem (with (my )?)?gambl|(gambl|bett)\\w* (is|has become) a problem',
    'chas(e|ing) (my |the )?loss|win (it|them|my money|my losses|everything)( all)? back',
    'lost (everything|it all|all my|too much|control|my (savings|wages|rent|house|salary))',
    '\\bdebts?\\b|payday loan|borrow(ed|ing)?\\b|rent money|hiding (it|my)',
    'gamstop|gamcare|gambleaware|helpline|self.?exclu|(safer?|responsible) gambl|gambl\\w* (safely|responsibly)',
  ].join('|'),
);

export const SAFER_GAMBLING = `If betting is causing you worry, you are not alone, and help is free and confidential.

• Talk to GamCare on the National Gambling Helpline, 0808 8020 133, at any hour, or chat at gamcare.org.uk. Family and friends can call too.
• GAMSTOP (gamstop.co.uk) blocks you from every online betting site licensed in Great Britain.
• Most banks can block gambling payments, and bookmakers must let you set a deposit limit.
• Outside Britain, gamblingtherapy.org offers free support.

Please don’t bet with borrowed money or to win back a loss. Matched betting is not a way out of debt, and it is best avoided if gambling has ever been hard to stop.`;

const CRISIS = `I’m sorry that you feel this way, and I’m glad you said so. Please talk to someone now. In the UK and Ireland, Samaritans are free on 116 123, day and night. If you are in danger, call 999 or your local emergency number.`;

/** Where to find help, if the message sounds like trouble. It errs towards offering it. */
export function helpFor(message: string): string | null {
  const text = message.toLowerCase().replaceAll('’', "'");
  if (SELF_HARM.test(text)) return `${CRISIS}\n\n${SAFER_GAMBLING}`;
  return TROUBLE.test(text) ? SAFER_GAMBLING : null;
}
