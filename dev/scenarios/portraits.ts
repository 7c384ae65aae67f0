import { encodePhoto } from '../encodePhoto';

export const COATS = {
  ginger: {
    page: '#FFE3C2',
    fur: '#F29A45',
    stripes: '#D2711F',
    muzzle: '#FFF3E2',
    eyes: '#3F5B2A',
  },
  white: {
    page: '#C9DEF5',
    fur: '#FAFAFC',
    stripes: '#C8CBD6',
    muzzle: '#FFFFFF',
    eyes: '#3570B8',
  },
  black: {
    page: '#DAEBD6',
    fur: '#34343C',
    stripes: '#34343C',
    muzzle: '#F5F5F5',
    eyes: '#E8C23A',
  },
  gray: { page: '#F6DDE6', fur: '#9298A6', stripes: '#646A78', muzzle: '#ECEEF2', eyes: '#2F5D46' },
};

export type Coat = (typeof COATS)[keyof typeof COATS];

export function drawPortrait({ page, fur, stripes, muzzle, eyes }: Coat): Promise<Blob> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="100" height="100" viewBox="0 0 100 100"
        stroke-linecap="round" stroke-linejoin="round">
      <rect width="100" height="100" fill="${page}"/>
      <g fill="${fur}">
        <ellipse cx="50" cy="104" rx="28" ry="30"/>
        <path d="M20 50 23 19 45 33H55L77 19 80 50Z" stroke="${fur}" stroke-width="5"/>
        <ellipse cx="50" cy="56" rx="33" ry="27"/>
      </g>
      <path d="M26 38 27 26 37 33ZM74 38 73 26 63 33Z" fill="#F5A9A9"/>
      <path d="M50 33V43M42.5 34 43.5 41M57.5 34 56.5 41" stroke="${stripes}" stroke-width="3"/>
      <ellipse cx="50" cy="69" rx="14" ry="10.5" fill="${muzzle}"/>
      <g fill="${eyes}"><circle cx="36" cy="54" r="4.8"/><circle cx="64" cy="54" r="4.8"/></g>
      <g fill="#FFF"><circle cx="37.6" cy="52.3" r="1.5"/><circle cx="65.6" cy="52.3" r="1.5"/></g>
      <path d="M43 71Q49 73 50 67 51 73 57 71" fill="none" stroke="#8A6A62" stroke-width="1.5"/>
      <path d="M47 63H53L50 66.5Z" fill="#E57D86" stroke="#E57D86" stroke-width="2"/>
    </svg>`;
  return encodePhoto(new Blob([svg], { type: 'image/svg+xml' }));
}
