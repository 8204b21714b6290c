export const laborRights = {
  title: 'Your rights at work',
  minimumWage: {
    title: 'Minimum wage in %{year}',
    amount: '%{amount} an hour',
    body: 'Eight hours of work is at least %{dayAmount} before deductions.',
  },
  unpaidWages: {
    title: 'When you are not paid',
    body: 'Wages are due within 14 days of leaving a job. You can claim them for 3 years.',
    source: 'Labor Standards Act, Articles 36, 48 and 49',
    steps: {
      collectEvidence: {
        title: 'Keep your evidence',
        body: 'Save your work log, messages, the job posting and bank records.',
      },
      askInWriting: {
        title: 'Ask in writing',
        body: 'Text the dates and the amount owed. Ask for your pay slip, which the employer must give you.',
      },
      callHotline: {
        title: 'Call 1350',
        body: 'A labor counselor tells you what you can claim and where.',
      },
      fileComplaint: {
        title: 'File a complaint',
        body: 'Take your evidence to the government labor office (노동청) for the area of the workplace.',
      },
    },
  },
  topicsTitle: 'More to know',
  topics: {
    premiums: {
      title: 'Overtime, night and holiday pay',
      body: 'Overtime, work between 22:00 and 06:00, and holiday work each add 50%. Holiday work past 8 hours adds 100%.',
      note: 'Employers of fewer than five people do not owe these premiums.',
      source: 'Labor Standards Act, Articles 56 and 11',
    },
    breaks: {
      title: 'Breaks',
      body: 'You get at least 30 minutes for 4 hours of work, and 1 hour for 8.',
      note: 'If you get no break, note it in that day’s work log memo.',
      source: 'Labor Standards Act, Article 54',
    },
    fees: {
      title: 'Job agency fees',
      body: 'A job agency (인력사무소) may charge you at most 1% of your pay.',
      note: 'In construction, the employer’s fee of up to 10% may be passed through you if you signed a consent. A 10% deduction is not always illegal, so check what you signed.',
      source: 'Ministry of Employment and Labor Notice 2017-22',
    },
    retirementFund: {
      title: 'Construction retirement fund',
      body: 'With 252 contributed days, you can collect it when you leave the trade or turn 60.',
      note: 'Call 1666-1122 and compare your contributed days with your work log.',
      source: 'Construction Workers Act, Article 14',
    },
  },
  hotlines: {
    title: 'Call for help',
    labor: 'Labor counseling',
    foreignWorkers: 'Foreign workers',
    retirementFund: 'Retirement fund',
    callFailed: 'Could not start the call. Dial %{phoneNumber}.',
  },
  figuresDate: 'Figures as of January 8, 2027.',
  disclaimer: 'This is general information, not legal advice.',
};
