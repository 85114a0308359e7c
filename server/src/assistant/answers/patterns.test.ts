import { addDays, beforePeriodQuestion, findArticle, isEvent } from '@tidewren/core';
import { SYMPTOM_IDS, symptomNoun, symptomQuestion } from '@tidewren/core';
import { aContext, ask } from '../../../../dev/testing/chat';
import { aLog, periodsUpTo } from '../../../../dev/testing/factories';
import { articleForSymptom } from '../guidance/search';

const periods = periodsUpTo('2027-03-01', [28, 28]);

const loggedBeforePeriods = id =>
  aContext({
    periods,
    logs: periods.map(({ startDate }) => aLog(addDays(startDate, -1), { symptomIds: [id] })),
  });

const questions = SYMPTOM_IDS.filter(id => !isEvent(id)).flatMap(id =>
  [...new Set([symptomQuestion(id), beforePeriodQuestion(id)])].map(message => ({ id, message })),
);

const needsChecking = ({ id, message }) =>
  articleForSymptom(id)?.verbatim && !message.startsWith('When');

describe('the questions that Insights offers', () => {
  test.each(questions.filter(question => !needsChecking(question)))(
    '$message gets the counts for that symptom',
    async ({ id, message }) => {
      const { text } = await ask(message, { context: loggedBeforePeriods(id) });

      expect(text).toContain(`You logged ${symptomNoun(id)} in the five days before`);
    },
  );

  test.each(questions.filter(needsChecking))(
    '$message gets the article for that symptom',
    async ({ id, message }) => {
      const { articleId } = await ask(message, { context: loggedBeforePeriods(id) });

      expect(findArticle(articleId).symptomIds).toContain(id);
    },
  );
});
