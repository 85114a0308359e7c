/** Words that say nothing of what a question is about. */
export const STOP_WORDS = new Set(
  `<stop> <pause> a about actually advice again all allowed also alright always am an and any anymore
  anyone anything are around as ask at away bad be because been being best better bit but by came can
  cannot cause causes causing come common could currently deal did do does doing during each else
  even ever every everything exactly explain feel feeling feels felt few fine for from get gets getting give go
  goes going good got had happen happening happens has have having he hello help helpful helps her
  here hey hi him his honestly how i idea ideas if in info into is it just keep keeps kind know
  lately like literally little lol lot lots make makes many may maybe me mean means might more most
  much my myself need no normal normally not now of off oh okay omg on one or other our out over
  please position possible pretty question quite really reason recently recommend remedies remedy rid
  right say she should since so some someone something sometimes still stuff such suddenly suggest super
  supposed sure tell than thank thanks that the their them then there these they thing
  things think this those tips to today tonight too try ugh uh um up us use used usual
  usually very want was way ways we well were what whats
  when where whether which while who why will with wondering worried worry worse would yeah yes
  yesterday yet you your`.split(/\s+/),
);

/** Words that nearly any question here can hold. They help to rank, but prove no match alone. */
export const EVERYDAY_WORDS = `period cycle phase body blood bleeding sex day date week month year time morning night
  before after next last first start end stop long short early change school work two
  soon symptoms signs amount`;
