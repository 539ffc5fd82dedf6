import { BET_TYPE_IDS, BET_TYPES, type BetType } from '@mbt/domain';

const NOT = "(?:not|n't|no|non|never|without|dont|doesnt|isnt|wont)";
const STAKE_KEPT = new RegExp(
  `\\bsnr\\b|stake\\W+(?:\\w+ )?\\w*${NOT}\\b(?: \\w+)?\\W+(?:return|included|back)|${NOT}\\b(?: \\w+){0,3} stake`,
);
const STAKE_RETURNED =
  /\bsr\b|stake\W+(?:is |gets |also )?(?:returned|included)|(?:get|with|pays?|gives?) (?:the |my )?stake back|returns? (?:the |my )?stake/;
const FREE_BET = /free.?bet|freebie|\bfb\b|\bfree\b|bonus bet|\btoken\b|bet credit/;
const NOT_A_FREE_BET =
  /(?:not|n't|isnt) (?:a |the |my )?free.?bet|\b(?:to (?:get|unlock|earn|trigger|claim)|qualify for) (?:a |the |my )?free.?bet/g;

/** Everyday names. A type with none here is still known by the names in its description. */
const NICKNAMES: Partial<Record<BetType, RegExp>> = {
  qualifying: /qualif|own money|real money|cash bet|normal bet|standard/,
  unwantedLay:
    /unwanted|forgot|accident|by mistake|(?:n't|\bnot|never|didnt|havent|without|\bno) (?:\w+ ){0,2}back(?:ed|ing)?\b(?! odds)|back (?:bet )?(?:\w+ ){0,2}(?:rejected|refused|void|cancelled|missing|failed)|\bcover (?:it|my|a|the) lay/,
  earlyPayout: /\b2.?up\b|two up|pa(?:id|ys?) (?:out )?early/,
  sequential: /\bacca|accumulator|\blegs?\b|\btreble|\bdouble\b|\d.?fold/,
  eachWay: /each.?way|\be\/?w\b|extra place/,
  value: /\bev\b|chance|probability/,
};

function isNamed(type: BetType, text: string): boolean {
  const { name, calculatorName } = BET_TYPES[type];
  return NICKNAMES[type]?.test(text) || [name, calculatorName].some((each) => text.includes(each.toLowerCase()));
}

/** The bet types that a message names. More than one means that the guide must ask. */
export function namedTypes(message: string): BetType[] {
  const text = message.replace(NOT_A_FREE_BET, 'qualifying');
  const rest = text.replace(/(?:not|n't|dont|doesnt) (?:\w+ ){1,2}stake back|commission.free|free of/g, '');
  const named = BET_TYPE_IDS.filter((type) => isNamed(type, rest));
  const free = FREE_BET.test(rest) || /\bsnr\b|stake not returned/.test(text);
  if (free && STAKE_KEPT.test(text)) named.push('freeSNR');
  else if (STAKE_RETURNED.test(text)) named.push('freeSR');
  else if (free && !named.includes('freeSR')) named.push('freeSNR');
  return [...new Set(named)];
}
