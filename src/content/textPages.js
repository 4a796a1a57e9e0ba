const scores = {
  title: 'How scores work',
  icon: 'chart-line',
  summary: {
    title: 'Look at months, not weeks',
    message:
      'Hair changes slowly. One week’s rise or fall usually comes from the photo, not from your hair.',
  },
  sections: [
    {
      heading: 'What a score is',
      paragraphs: [
        'Whorl finds the zone in your photo and estimates how much of its scalp is covered by hair, from 0 (none) to 100 (all of it). It doesn’t count hairs.',
        'Each score comes from one photo alone. It is compared only with your own earlier scores, never with anyone else’s.',
      ],
    },
    {
      heading: 'The weekly arrow',
      paragraphs: [
        'Up 3 points or more since your last scan is “Improving”. Down 3 or more is “Losing ground”. Anything between is “Holding steady”.',
      ],
    },
    {
      heading: 'Change takes months',
      paragraphs: [
        'Whorl needs scans from at least 8 different weeks, spread over 12 weeks or more, before it describes a long-term change. It does so only when the change is larger than your usual variation.',
      ],
    },
    {
      heading: 'What else moves a score',
      paragraphs: [
        'Light, wet hair, styling products, a new parting and haircuts all change how much scalp shows. Scan with dry hair, in the same room and the same light.',
        'When Whorl improves the way it measures, it doesn’t compare new scores with older ones.',
      ],
    },
    {
      heading: 'What scores can’t tell you',
      paragraphs: [
        'Scores are estimates. They have not been validated against clinical measurements of change, and they can’t say why hair changes.',
        'Sudden, patchy or painful hair loss is a reason to see a doctor, whatever your score.',
      ],
    },
  ],
};

const disclaimer = {
  title: 'Disclaimer',
  icon: 'information-outline',
  summary: {
    title: 'Whorl is not a medical device',
    message:
      'It is a wellness tool that helps you keep a record of your hair over time.',
  },
  sections: [
    {
      heading: 'Scores are estimates',
      paragraphs: [
        'Scores, observations and summaries are estimated from your photos and are for your information only. They can be wrong.',
      ],
    },
    {
      heading: 'No diagnosis or advice',
      paragraphs: [
        'Whorl doesn’t diagnose any condition, suggest a treatment or a dose, or say whether a treatment works. Your routine records only what you enter.',
      ],
    },
    {
      heading: 'Talk to a doctor',
      paragraphs: [
        'Don’t start, change or stop a treatment because of a score alone. See a doctor about sudden, patchy or painful hair loss, or anything else that worries you.',
      ],
    },
  ],
};

const privacy = {
  title: 'Privacy',
  icon: 'shield-lock-outline',
  summary: {
    title: 'No account, name or e-mail',
    message:
      'Your photos are never sold, used for advertising or used for training.',
  },
  sections: [
    {
      heading: 'On your phone',
      paragraphs: [
        'Your photos, scores, notes and routine stay in Whorl’s private storage. Photos don’t appear in your gallery, and their location and camera details are removed.',
      ],
    },
    {
      heading: 'On Whorl’s server',
      paragraphs: [
        'To score a scan, Whorl sends its three photos and your previous scores to its server, with the app’s version and a random ID made on this phone. The server deletes the photos and results after 30 days.',
        'Like any website, the server sees your internet address. It uses it to limit misuse. Your treatments, check-ins, notes and imported photos are never sent.',
      ],
    },
    {
      heading: 'No one else',
      paragraphs: [
        'Whorl has no adverts or trackers. Apart from its own server it contacts only your app store, which handles payment.',
      ],
    },
    {
      heading: 'A new phone',
      paragraphs: [
        'Your history is part of an iPhone’s backup and of Android’s transfer to a new phone. The random ID is not: a new phone makes its own, and your history works as before.',
        'The new phone can’t delete what the old one sent. Those copies leave the server after their 30 days.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Deleting a scan also deletes it from the server. “Erase all my data” in Settings removes everything on this phone and everything this phone sent.',
        'Whorl can’t erase backups or reports that you saved elsewhere, or your phone’s own earlier backups.',
      ],
    },
  ],
};

const terms = {
  title: 'Terms',
  icon: 'file-document-outline',
  summary: {
    title: 'Your photos stay yours',
    message:
      'Your first scan is free. Whorl Plus renews monthly, and you can cancel at any time.',
  },
  sections: [
    {
      heading: 'Using Whorl',
      paragraphs: [
        'Whorl is for keeping a personal record of your own hair. You allow Whorl to process your photos only to score them, as the Privacy page describes.',
      ],
    },
    {
      heading: 'Whorl Plus',
      paragraphs: [
        'Whorl Plus is charged to your app store account at the price shown before you subscribe. It renews each month unless you cancel at least 24 hours before the period ends.',
        'New subscribers may be offered a 3-day free trial. It becomes a paid subscription unless you cancel at least 24 hours before it ends.',
      ],
    },
    {
      heading: 'Cancelling and refunds',
      paragraphs: [
        'Cancel or ask for a refund in your store account. Deleting the app or erasing your data doesn’t cancel a subscription.',
        'When a subscription ends, nothing is deleted. Your baseline, latest scores, routine and backups stay free.',
      ],
    },
    {
      heading: 'No guarantee',
      paragraphs: [
        'Whorl gives estimates, not medical advice, and may sometimes be unavailable. Your history lives on your phone, so keep a backup. Nothing here limits your rights as a consumer.',
      ],
    },
  ],
};

/** By the `page` parameter of the TextPage route, in the order of Settings. */
export const TEXT_PAGES = { scores, disclaimer, privacy, terms };
