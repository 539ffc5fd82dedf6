import { BET_TYPE_IDS, BET_TYPES, type BetType } from '@mbt/domain';

const NOT = "(?:\\bnot|n't|\\bno|\\bnon|never|without|dont|didnt|doesnt|havent|isnt|wont)";
const STAKE_KEPT = new RegExp(
  `\\bsnr\\b|${NOT}\\W(?:be |get )?returned|stake \\w* ?${NOT} (?:\\w+ )?(?:included|back)|` +
    `${NOT} (?:(?:get|getting|return|include|give|pay|keep|me|the|my) ){1,3}stake(?: back)?|${NOT} stake(?: back| return\\w*)?`,
  'g',
);
const STAKE_RETURNED =
  /\bsr\b|(?:stake|it|it's)\W+(?:is |gets |also )?(?:returned|included)|(?:get|with|pays?|gives?|and) (?:the |my )?stake back|(?:returns?|includes?) (?:the |my )?stake/;
const FREE_BET = /free.?bet|freebie|\bfb\b|\d free\b|bonus bet|\btoken\b|bet credit/;
const NOT_A_FREE_BET = new RegExp(
  `(?:${NOT}|\\bto (?:get|claim|receive)|\\b(?:so|then|and) (?:that )?i(?:'ll| can)? get|unlocks?|earns?|triggers?|qualify for) (?:a |the |my )?(?:[£€$]?\\d+ )?free.?bet`,
  'g',
);

/** Everyday names. A type with none here is still known by the names in its description. */
const NICKNAMES: Partial<Record<BetType, RegExp>> = {
  // An "offer" has both a qualifying bet and a free one, so naming it beside a free bet makes the guide ask which.
  qualifying: /qualif|own money|real money|cash bet|normal bet|standard|bet (?:offer|promo)/,
  unwantedLay: new RegExp(
    `unwanted|forgot\\w* (?:\\w+ ){0,3}back|accident\\w* (?:\\w+ ){0,2}(?:lay|laid)|(?:lay|laid).{0,30}by (?:mistake|accident)|` +
      `${NOT} (?:\\w+ ){0,2}back(?:ed|ing)?\\b(?! odds)|back (?:bet )?(?:\\w+ ){0,2}(?:rejected|refused|void|cancelled|missing|failed)|\\bcover (?:my|a|the) lay`,
  ),
  earlyPayout: /\b2.?up\b|two up|pa(?:id|ys?) (?:out )?early/,
  sequential: /\bacca|accumulator|\blegs?\b|\btreble|\bdouble\b(?! ch)|\d.?fold/,
  eachWay: /each.?way|\be\/?w\b|extra place/,
  value: /\bev\b|% chance|chance (?:of|is)|probability/,
};

function isNamed(type: BetType, text: string): boolean {
  const { name, calculatorName } = BET_TYPES[type];
  return NICKNAMES[type]?.test(text) || [name, calculatorName].some((each) => text.includes(each.toLowerCase()));
}

/** The bet types that a message names. More than one means that the guide must ask. */
export function namedTypes(message: string): BetType[] {
  const text = message.replace(NOT_A_FREE_BET, 'qualifying').replace(STAKE_KEPT, 'snr');
  const named = BET_TYPE_IDS.filter((type) => isNamed(type, text));
  if (STAKE_RETURNED.test(text)) named.push('freeSR');
  if (/\bsnr\b/.test(text) || (FREE_BET.test(text) && !named.includes('freeSR'))) named.push('freeSNR');
  return [...new Set(named)];
}
