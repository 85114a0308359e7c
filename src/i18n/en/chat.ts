export const chat = {
  linkFailed: "Couldn't open {{url}}",
  help: {
    emergency: 'Emergency · {{country}}',
    crisis: 'Crisis line · {{country}}',
    call: 'Call {{number}}',
    callFailed: "Couldn't start the call. Dial {{number}} on any phone.",
    noNumbers: 'In an emergency, call your local emergency number.',
    elsewhere: 'In another country? Call your local emergency number.',
    directory: 'Find a helpline near you',
  },
  article: {
    tips: 'Good to know',
    seekCare: 'When to see someone',
    source: 'Source. Opens in your browser.',
    general: 'This is general information, not medical advice.',
  },
};
