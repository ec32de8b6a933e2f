import { foldText } from './fold';
import { cleanName, MAX_NAME_LENGTH, nameLength } from './name';

// Makers, and their words for a product line. Those that are also people's names, such as Eve, count only in a known product's name.
const makers = new Set(`
  philips hue ambiance lifx nanoleaf ikea tradfri ledvance osram sylvania innr govee wiz yeelight aqara xiaomi meross koogeek vocolinc
  idevices wemo belkin tapo kasa tp-link lutron caseta leviton shelly sonoff tuya ecobee tado netatmo honeywell velux somfy ryse
  eufy eufycam arlo logitech nuki schlage yale fibaro elgato onvis switchbot simpleconnect connectsense homekit
`.trim().split(/\s+/));

const EVE_PRODUCT = /^Eve (?=Energy|Degree|Room|Weather|Thermo|Door|Motion|Flare|Light|Cam|Shutter|Smoke|Water)/;

/** Such as "A19", "50FF", "20833F" or "123456", but not "2", "1st", "60W" or "2024". */
function isCode(word: string): boolean {
  const everyday = /^(?:\d{1,4}|\d{1,3}(?:st|nd|rd|th|[wvmkd]|cm|er)|co2|pm2\.5|pm10)$/i;
  return /^[\w.]+$/.test(word) && /\d/.test(word) && !everyday.test(word);
}

const isClutter = (word: string): boolean => makers.has(foldText(word).replace(/[®™©]/g, '')) || isCode(word);

/** "Hue color lamp 1" gives "Color lamp 1". It is empty if nothing else is left. */
export function withoutClutter(name: string): string {
  const words = name.replace(EVE_PRODUCT, '').split(/[\s_]+/);
  const kept = words.filter(word => !isClutter(word)).map(word => word.split('-').filter(part => !isClutter(part)).join('-'));
  const text = cleanName(kept.join(' '));
  if (text === name)
    return name;
  return /\p{L}/u.test(text) ? text.replace(/^\p{Ll}(?!\p{Lu})/u, letter => letter.toUpperCase()) : '';
}

/** Whole words only: "Hallway Lamp" doesn't hold the room "Hall". */
function holds(name: string, room: string): boolean {
  const padded = (text: string): string => ` ${foldText(text).replace(/[\s\p{P}]+/gu, ' ').trim()} `;
  return padded(name).includes(padded(room));
}

/** Names to take with a tap: the present one to edit, then without the maker's clutter, and with the room in front. */
export function nameOffers(name: string, room: string): string[] {
  const plain = withoutClutter(name);
  const withRoom = room && !holds(name, room) ? `${room} ${plain || name}` : '';
  const improved = [plain, withRoom].map(cleanName).filter(offer => nameLength(offer) <= MAX_NAME_LENGTH);
  return [...new Set([cleanName(name), ...improved])].filter(Boolean);
}
