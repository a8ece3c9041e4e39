/** Side length of the square coordinate system that every mascot part is drawn in. */
export const VIEW_BOX_SIZE = 240;

export const artworkColors = {
  fur: '#FFB866',
  furStripe: '#EE9440',
  furLight: '#FFF4E3',
  pawOutline: '#EBCFA8',
  pawCrease: '#E0B987',
  innerEar: '#FF9E9E',
  blush: '#FF8F8F',
  rose: '#F0707A',
  ink: '#2A2145',
  white: '#FFFFFF',
  wigOutline: '#D9D3EE',
  robe: '#2F2670',
  robeSleeve: '#43379B',
  robeTrim: '#5A4AE0',
  gold: '#F5B83D',
  goldShadow: '#A8730F',
  gavelHandle: '#B9763F',
  gavelHead: '#96562B',
  paperLine: '#C9C2E8',
  thoughtBubble: '#B9B0F5',
  sleepSymbol: '#8E82EE',
  sweatDrop: '#7CC7F2',
  desk: '#C98A52',
  deskHighlight: '#E3AC74',
} as const;

export const sceneColors = {
  light: { arch: '#F4F2FF', column: '#C9C0FA', columnDetail: '#ADA1F0' },
  dark: { arch: '#6358BC', column: '#8377D9', columnDetail: '#6358BC' },
} as const;
