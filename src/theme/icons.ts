import { MaterialSymbols_500Medium_Filled } from '@expo-google-fonts/material-symbols/500Medium_Filled';
import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

export const materialFont = {
  name: 'MaterialSymbols_500Medium_Filled',
  font: MaterialSymbols_500Medium_Filled,
};

/** Each icon's SF Symbol and Material Symbol. A meaning's icon is named after its key. */
export const icons = {
  hungry: ['fork.knife', 'restaurant'],
  wants_water: ['drop.fill', 'water_drop'],
  wants_attention: ['heart.fill', 'favorite'],
  greeting: ['hand.wave.fill', 'waving_hand'],
  wants_to_go_out: ['door.left.hand.open', 'door_open'],
  angry: ['flame.fill', 'local_fire_department'],
  unwell: ['bandage.fill', 'healing'],
  scared: ['bolt.fill', 'bolt'],
  sleepy: ['moon.fill', 'bedtime'],
  hunting_excitement: ['target', 'target'],
  custom: ['tag.fill', 'sell'],

  add: ['plus', 'add'],
  back: ['chevron.left', 'chevron_left'],
  calendar: ['calendar', 'calendar_today'],
  camera: ['camera.fill', 'photo_camera'],
  cat: ['pawprint.fill', 'pets'],
  chart: ['chart.bar.fill', 'bar_chart'],
  check: ['checkmark', 'check'],
  clock: ['clock.fill', 'schedule'],
  close: ['xmark', 'close'],
  delete: ['trash.fill', 'delete'],
  document: ['doc.text.fill', 'description'],
  edit: ['pencil', 'edit'],
  forward: ['chevron.right', 'chevron_right'],
  info: ['info.circle.fill', 'info'],
  library: ['photo.fill', 'image'],
  microphone: ['mic.fill', 'mic'],
  microphoneOff: ['mic.slash.fill', 'mic_off'],
  muted: ['speaker.slash.fill', 'volume_off'],
  pause: ['pause.fill', 'pause'],
  play: ['play.fill', 'play_arrow'],
  privacy: ['lock.shield.fill', 'shield'],
  scene: ['mappin.circle.fill', 'location_on'],
  search: ['magnifyingglass', 'search'],
  settings: ['gearshape.fill', 'settings'],
  stop: ['stop.fill', 'stop'],
  subtract: ['minus', 'remove'],
  trim: ['scissors', 'content_cut'],
  video: ['video.fill', 'videocam'],
  warning: ['exclamationmark.triangle.fill', 'warning'],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof icons;
