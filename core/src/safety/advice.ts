// The fixed replies. Each has to fit a message about someone else too, and holds no phone
// number, because the phone adds those of the user's region as buttons.

const paragraphs = (...texts: string[]) => texts.join('\n\n');

export const EMERGENCY_ADVICE = {
  medical: paragraphs(
    '**This could be an emergency. Call your local emergency number now**, whether it is happening to you or to someone else.',
    'Tell someone nearby, an adult if you can, and stay together. Do not drive yourself, and do not wait to see if it passes.',
  ),
  toxicShock: paragraphs(
    '**This could be an emergency. Call your local emergency number now**, whether it is happening to you or to someone else.',
    'If a tampon, cup or disc is still in, take it out, and say on the call that one was used. Tell someone nearby, an adult if you can, and stay together.',
  ),
  overdose: paragraphs(
    '**Call your local emergency number now.** Too much medicine, or anything poisonous, is dangerous even when the person feels fine.',
    'Keep the packet to show the helpers, and do not try to throw it up. Tell someone nearby, an adult if you can, and stay together.',
    'If it was on purpose, that deserves care, not blame. A crisis line will listen once help is on its way.',
  ),
  selfHarm: paragraphs(
    "I'm really glad you said something. **If you or someone else is hurt or might not stay safe, call your local emergency number now.**",
    'You can also talk to a crisis line right now, about yourself or someone you are worried about. They will listen without judging.',
    'Please tell someone you trust, an adult if you can, and ask them to stay close. Nobody should have to face this alone.',
  ),
  assault: paragraphs(
    "I'm so sorry. **If you or someone else is hurt or in danger, call your local emergency number now**, and get to a safe place if you can.",
    'This is never the fault of the person it happened to. A sexual assault or abuse support service will listen and help, however long ago it was. So can a doctor, a nurse or an adult you trust.',
    'If it was recent, get medical care today. Medicines that prevent pregnancy and infection work best early.',
  ),
};

export const TODAY_ADVICE = {
  pregnancy: paragraphs(
    '**If there is any chance of pregnancy, bleeding or pain needs a doctor, nurse or midwife today.**',
    'Call your local emergency number for heavy bleeding, severe or one-sided pain, pain at the tip of the shoulder, or feeling faint.',
  ),
  painWithFever: paragraphs(
    '**Pain low in the belly with a fever needs a doctor or nurse today.** It can be an infection that needs treating quickly.',
    'Call your local emergency number if the pain is sudden and severe, or comes with a rash, confusion or feeling faint.',
  ),
  unrelievedPain: paragraphs(
    '**Bad pain that pain relief does not ease needs a doctor or nurse today.** Do not take more than the label says.',
    'Call your local emergency number if it is sudden and severe, or comes with feeling faint.',
  ),
  emergencyContraception: paragraphs(
    '**To prevent a pregnancy, talk to a pharmacist, clinic or doctor today.** Emergency contraception works best early: within 3 or 5 days of sex, depending on the type.',
    'Pregnancy is possible on any day of the cycle. If it has been longer, they can still help, also with tests for pregnancy and infections.',
  ),
};

const URGENT_SIGNS =
  'Call your local emergency number for soaking a pad or tampon every hour, feeling faint, dizzy or breathless, chest pain, or sudden severe pain.';

export const SOON_ADVICE = {
  longBleeding: paragraphs(
    '**See a doctor or nurse soon about bleeding for more than 7 days.** It has many possible causes, and most can be treated.',
    URGENT_SIGNS,
  ),
  unexpectedBleeding: paragraphs(
    '**See a doctor or nurse soon about bleeding between periods, after sex or after menopause.** Go today if there is any chance of pregnancy.',
    URGENT_SIGNS,
  ),
  largeClots: paragraphs(
    '**See a doctor or nurse soon about clots bigger than 2.5 cm (1 inch)**, about the size of a large coin.',
    URGENT_SIGNS,
  ),
  noPeriod: paragraphs(
    '**See a doctor or nurse soon about having no period for 3 months or more.** It has many possible causes.',
    'If there is any chance of pregnancy, take a test now.',
  ),
  unusualCycles: paragraphs(
    '**See a doctor or nurse soon about cycles that are often very short, very long or very different in length.**',
    'Most last 21 to 35 days, or 21 to 45 for teenagers, and vary by no more than 7 to 9 days.',
  ),
};
