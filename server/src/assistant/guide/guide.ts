import { GUIDE_SIGN_OFF } from '@mbt/domain';
import type { Answer, Question } from '../answer';
import { findLesson } from './find-lesson';
import { answerSum } from './sum-answer';

const SCOPE = `I’m the built-in guide: a few short lessons and the app’s calculators, with no AI model behind me. Ask about qualifying bets, free bets, liability, commission, value betting, common mistakes or safer gambling.

Or give me a sum, such as “£10 at 3.0, lay 3.1, 2%”.`;

const SMALL_TALK =
  /^(hi|hello|hey|help|thanks|thank you|cheers|ok|okay)( there)?\W*$|(who|what) are you|what can you do|are you (an? )?(ai|bot|human|real)/i;

export const signed = (text: string): string => `${text}\n\n${GUIDE_SIGN_OFF}`;

export function askGuideForSum(question: Question): Answer | null {
  const answer = answerSum(question);
  return answer && { ...answer, text: signed(answer.text) };
}

export function askGuide(question: Question): Answer {
  if (SMALL_TALK.test(question.text)) return { text: signed(SCOPE), counts: false };
  const sum = askGuideForSum(question);
  if (sum) return sum;
  const lesson = findLesson(question.text)?.teach(question.currency);
  if (lesson) return { counts: true, ...lesson, text: signed(lesson.text) };
  return { text: signed(`I don’t know that one. ${SCOPE}`), counts: false };
}
