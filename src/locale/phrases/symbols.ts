import adhesiveBandage from '@iconify-icons/fluent-emoji-flat/adhesive-bandage';
import airplane from '@iconify-icons/fluent-emoji-flat/airplane';
import alarmClock from '@iconify-icons/fluent-emoji-flat/alarm-clock';
import ambulance from '@iconify-icons/fluent-emoji-flat/ambulance';
import anatomicalHeart from '@iconify-icons/fluent-emoji-flat/anatomical-heart';
import angryFace from '@iconify-icons/fluent-emoji-flat/angry-face';
import antennaBars from '@iconify-icons/fluent-emoji-flat/antenna-bars';
import artistPalette from '@iconify-icons/fluent-emoji-flat/artist-palette';
import backhandIndexPointingDown from '@iconify-icons/fluent-emoji-flat/backhand-index-pointing-down';
import balanceScale from '@iconify-icons/fluent-emoji-flat/balance-scale';
import bed from '@iconify-icons/fluent-emoji-flat/bed';
import bus from '@iconify-icons/fluent-emoji-flat/bus';
import busStop from '@iconify-icons/fluent-emoji-flat/bus-stop';
import chair from '@iconify-icons/fluent-emoji-flat/chair';
import child from '@iconify-icons/fluent-emoji-flat/child';
import clipboard from '@iconify-icons/fluent-emoji-flat/clipboard';
import coin from '@iconify-icons/fluent-emoji-flat/coin';
import coldFace from '@iconify-icons/fluent-emoji-flat/cold-face';
import collision from '@iconify-icons/fluent-emoji-flat/collision';
import confoundedFace from '@iconify-icons/fluent-emoji-flat/confounded-face';
import confusedFace from '@iconify-icons/fluent-emoji-flat/confused-face';
import counterclockwiseArrowsButton from '@iconify-icons/fluent-emoji-flat/counterclockwise-arrows-button';
import creditCard from '@iconify-icons/fluent-emoji-flat/credit-card';
import crossMark from '@iconify-icons/fluent-emoji-flat/cross-mark';
import cryingFace from '@iconify-icons/fluent-emoji-flat/crying-face';
import cupWithStraw from '@iconify-icons/fluent-emoji-flat/cup-with-straw';
import dropOfBlood from '@iconify-icons/fluent-emoji-flat/drop-of-blood';
import droplet from '@iconify-icons/fluent-emoji-flat/droplet';
import earWithHearingAid from '@iconify-icons/fluent-emoji-flat/ear-with-hearing-aid';
import electricPlug from '@iconify-icons/fluent-emoji-flat/electric-plug';
import eyes from '@iconify-icons/fluent-emoji-flat/eyes';
import faceSavoringFood from '@iconify-icons/fluent-emoji-flat/face-savoring-food';
import faceWithHeadBandage from '@iconify-icons/fluent-emoji-flat/face-with-head-bandage';
import faceWithMedicalMask from '@iconify-icons/fluent-emoji-flat/face-with-medical-mask';
import faceWithSpiralEyes from '@iconify-icons/fluent-emoji-flat/face-with-spiral-eyes';
import faceWithThermometer from '@iconify-icons/fluent-emoji-flat/face-with-thermometer';
import fearfulFace from '@iconify-icons/fluent-emoji-flat/fearful-face';
import foldedHands from '@iconify-icons/fluent-emoji-flat/folded-hands';
import forkAndKnifeWithPlate from '@iconify-icons/fluent-emoji-flat/fork-and-knife-with-plate';
import handshake from '@iconify-icons/fluent-emoji-flat/handshake';
import healthWorker from '@iconify-icons/fluent-emoji-flat/health-worker';
import hospital from '@iconify-icons/fluent-emoji-flat/hospital';
import hotBeverage from '@iconify-icons/fluent-emoji-flat/hot-beverage';
import hotFace from '@iconify-icons/fluent-emoji-flat/hot-face';
import hourglassNotDone from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import house from '@iconify-icons/fluent-emoji-flat/house';
import identificationCard from '@iconify-icons/fluent-emoji-flat/identification-card';
import label from '@iconify-icons/fluent-emoji-flat/label';
import leftArrow from '@iconify-icons/fluent-emoji-flat/left-arrow';
import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import lungs from '@iconify-icons/fluent-emoji-flat/lungs';
import magnifyingGlassTiltedLeft from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import memo from '@iconify-icons/fluent-emoji-flat/memo';
import metro from '@iconify-icons/fluent-emoji-flat/metro';
import mobilePhone from '@iconify-icons/fluent-emoji-flat/mobile-phone';
import moneyBag from '@iconify-icons/fluent-emoji-flat/money-bag';
import mosque from '@iconify-icons/fluent-emoji-flat/mosque';
import nauseatedFace from '@iconify-icons/fluent-emoji-flat/nauseated-face';
import openHands from '@iconify-icons/fluent-emoji-flat/open-hands';
import pensiveFace from '@iconify-icons/fluent-emoji-flat/pensive-face';
import perseveringFace from '@iconify-icons/fluent-emoji-flat/persevering-face';
import personDeaf from '@iconify-icons/fluent-emoji-flat/person-deaf';
import personRaisingHand from '@iconify-icons/fluent-emoji-flat/person-raising-hand';
import personShrugging from '@iconify-icons/fluent-emoji-flat/person-shrugging';
import pill from '@iconify-icons/fluent-emoji-flat/pill';
import policeCar from '@iconify-icons/fluent-emoji-flat/police-car';
import policeCarLight from '@iconify-icons/fluent-emoji-flat/police-car-light';
import pregnantWoman from '@iconify-icons/fluent-emoji-flat/pregnant-woman';
import purse from '@iconify-icons/fluent-emoji-flat/purse';
import raisedHand from '@iconify-icons/fluent-emoji-flat/raised-hand';
import receipt from '@iconify-icons/fluent-emoji-flat/receipt';
import redHeart from '@iconify-icons/fluent-emoji-flat/red-heart';
import redQuestionMark from '@iconify-icons/fluent-emoji-flat/red-question-mark';
import relievedFace from '@iconify-icons/fluent-emoji-flat/relieved-face';
import repeatButton from '@iconify-icons/fluent-emoji-flat/repeat-button';
import restroom from '@iconify-icons/fluent-emoji-flat/restroom';
import rightArrow from '@iconify-icons/fluent-emoji-flat/right-arrow';
import roundPushpin from '@iconify-icons/fluent-emoji-flat/round-pushpin';
import shoppingBags from '@iconify-icons/fluent-emoji-flat/shopping-bags';
import shoppingCart from '@iconify-icons/fluent-emoji-flat/shopping-cart';
import shower from '@iconify-icons/fluent-emoji-flat/shower';
import sleepingFace from '@iconify-icons/fluent-emoji-flat/sleeping-face';
import smilingFaceWithSmilingEyes from '@iconify-icons/fluent-emoji-flat/smiling-face-with-smiling-eyes';
import sneezingFace from '@iconify-icons/fluent-emoji-flat/sneezing-face';
import speakerHighVolume from '@iconify-icons/fluent-emoji-flat/speaker-high-volume';
import speechBalloon from '@iconify-icons/fluent-emoji-flat/speech-balloon';
import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import stethoscope from '@iconify-icons/fluent-emoji-flat/stethoscope';
import stopSign from '@iconify-icons/fluent-emoji-flat/stop-sign';
import tShirt from '@iconify-icons/fluent-emoji-flat/t-shirt';
import taxi from '@iconify-icons/fluent-emoji-flat/taxi';
import telephoneReceiver from '@iconify-icons/fluent-emoji-flat/telephone-receiver';
import thumbsUp from '@iconify-icons/fluent-emoji-flat/thumbs-up';
import ticket from '@iconify-icons/fluent-emoji-flat/ticket';
import tiredFace from '@iconify-icons/fluent-emoji-flat/tired-face';
import tooth from '@iconify-icons/fluent-emoji-flat/tooth';
import turtle from '@iconify-icons/fluent-emoji-flat/turtle';
import upArrow from '@iconify-icons/fluent-emoji-flat/up-arrow';
import warning from '@iconify-icons/fluent-emoji-flat/warning';
import wavingHand from '@iconify-icons/fluent-emoji-flat/waving-hand';
import wheelchairSymbol from '@iconify-icons/fluent-emoji-flat/wheelchair-symbol';
import womanHealthWorker from '@iconify-icons/fluent-emoji-flat/woman-health-worker';
import worldMap from '@iconify-icons/fluent-emoji-flat/world-map';
import worriedFace from '@iconify-icons/fluent-emoji-flat/worried-face';
import writingHand from '@iconify-icons/fluent-emoji-flat/writing-hand';

/** Own phrases store these keys, so a key is never renamed. */
export const SYMBOLS = {
  'adhesive-bandage': adhesiveBandage,
  airplane,
  'alarm-clock': alarmClock,
  ambulance,
  'anatomical-heart': anatomicalHeart,
  'angry-face': angryFace,
  'antenna-bars': antennaBars,
  'artist-palette': artistPalette,
  'backhand-index-pointing-down': backhandIndexPointingDown,
  'balance-scale': balanceScale,
  bed,
  bus,
  'bus-stop': busStop,
  chair,
  child,
  clipboard,
  coin,
  'cold-face': coldFace,
  collision,
  'confounded-face': confoundedFace,
  'confused-face': confusedFace,
  'counterclockwise-arrows-button': counterclockwiseArrowsButton,
  'credit-card': creditCard,
  'cross-mark': crossMark,
  'crying-face': cryingFace,
  'cup-with-straw': cupWithStraw,
  'drop-of-blood': dropOfBlood,
  droplet,
  'ear-with-hearing-aid': earWithHearingAid,
  'electric-plug': electricPlug,
  eyes,
  'face-savoring-food': faceSavoringFood,
  'face-with-head-bandage': faceWithHeadBandage,
  'face-with-medical-mask': faceWithMedicalMask,
  'face-with-spiral-eyes': faceWithSpiralEyes,
  'face-with-thermometer': faceWithThermometer,
  'fearful-face': fearfulFace,
  'folded-hands': foldedHands,
  'fork-and-knife-with-plate': forkAndKnifeWithPlate,
  handshake,
  'health-worker': healthWorker,
  hospital,
  'hot-beverage': hotBeverage,
  'hot-face': hotFace,
  'hourglass-not-done': hourglassNotDone,
  house,
  'identification-card': identificationCard,
  label,
  'left-arrow': leftArrow,
  'light-bulb': lightBulb,
  lungs,
  'magnifying-glass-tilted-left': magnifyingGlassTiltedLeft,
  memo,
  metro,
  'mobile-phone': mobilePhone,
  'money-bag': moneyBag,
  mosque,
  'nauseated-face': nauseatedFace,
  'open-hands': openHands,
  'pensive-face': pensiveFace,
  'persevering-face': perseveringFace,
  'person-deaf': personDeaf,
  'person-raising-hand': personRaisingHand,
  'person-shrugging': personShrugging,
  pill,
  'police-car': policeCar,
  'police-car-light': policeCarLight,
  'pregnant-woman': pregnantWoman,
  purse,
  'raised-hand': raisedHand,
  receipt,
  'red-heart': redHeart,
  'red-question-mark': redQuestionMark,
  'relieved-face': relievedFace,
  'repeat-button': repeatButton,
  restroom,
  'right-arrow': rightArrow,
  'round-pushpin': roundPushpin,
  'shopping-bags': shoppingBags,
  'shopping-cart': shoppingCart,
  shower,
  'sleeping-face': sleepingFace,
  'smiling-face-with-smiling-eyes': smilingFaceWithSmilingEyes,
  'sneezing-face': sneezingFace,
  'speaker-high-volume': speakerHighVolume,
  'speech-balloon': speechBalloon,
  'spiral-calendar': spiralCalendar,
  stethoscope,
  'stop-sign': stopSign,
  't-shirt': tShirt,
  taxi,
  'telephone-receiver': telephoneReceiver,
  'thumbs-up': thumbsUp,
  ticket,
  'tired-face': tiredFace,
  tooth,
  turtle,
  'up-arrow': upArrow,
  warning,
  'waving-hand': wavingHand,
  'wheelchair-symbol': wheelchairSymbol,
  'woman-health-worker': womanHealthWorker,
  'world-map': worldMap,
  'worried-face': worriedFace,
  'writing-hand': writingHand,
};

export type SymbolName = keyof typeof SYMBOLS;

export const DEFAULT_SYMBOL: SymbolName = 'speech-balloon';

/** A phrase synced from a newer version of the app may name a symbol that this one lacks. */
export function parseSymbolName(name: string): SymbolName {
  return Object.hasOwn(SYMBOLS, name) ? (name as SymbolName) : DEFAULT_SYMBOL;
}
