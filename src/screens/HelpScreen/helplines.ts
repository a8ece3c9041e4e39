import type help from '@/i18n/en/help.json';

type HelplineTopic = keyof typeof help.topics;

export type Helpline = { topic: HelplineTopic; name: string } & (
  { phoneNumber: string } | { hostname: string }
);

interface RegionHelplines {
  emergencyNumber: string;
  helplines: Helpline[];
}

/** Keyed by ISO 3166-1 region code. Operators confirm these numbers before each release. */
export const REGION_HELPLINES: Partial<Record<string, RegionHelplines>> = {
  US: {
    emergencyNumber: '911',
    helplines: [
      { topic: 'crisis', name: 'Suicide & Crisis Lifeline', phoneNumber: '988' },
      { topic: 'abuse', name: 'National Domestic Violence Hotline', phoneNumber: '800-799-7233' },
      { topic: 'teenAbuse', name: 'love is respect', phoneNumber: '866-331-9474' },
    ],
  },
  GB: {
    emergencyNumber: '999',
    helplines: [
      { topic: 'crisis', name: 'Samaritans', phoneNumber: '116 123' },
      { topic: 'abuse', name: 'National Domestic Abuse Helpline', phoneNumber: '0808 2000 247' },
      { topic: 'maleAbuse', name: 'Men’s Advice Line', phoneNumber: '0808 801 0327' },
    ],
  },
  CA: {
    emergencyNumber: '911',
    helplines: [
      { topic: 'crisis', name: 'Suicide Crisis Helpline', phoneNumber: '988' },
      { topic: 'abuse', name: 'ShelterSafe', hostname: 'sheltersafe.ca' },
    ],
  },
  AU: {
    emergencyNumber: '000',
    helplines: [
      { topic: 'crisis', name: 'Lifeline', phoneNumber: '13 11 14' },
      { topic: 'abuse', name: '1800RESPECT', phoneNumber: '1800 737 732' },
    ],
  },
  KR: {
    emergencyNumber: '112',
    helplines: [
      { topic: 'crisis', name: 'Suicide Prevention Hotline', phoneNumber: '109' },
      { topic: 'abuse', name: 'Women’s Emergency Hotline', phoneNumber: '1366' },
    ],
  },
};

export const WORLDWIDE_DIRECTORIES: Helpline[] = [
  { topic: 'crisis', name: 'Find a Helpline', hostname: 'findahelpline.com' },
  { topic: 'abuse', name: 'NO MORE Global Directory', hostname: 'nomoredirectory.org' },
];
