import academy from './academy.json';
import account from './account.json';
import boards from './boards.json';
import bookings from './bookings.json';
import calls from './calls.json';
import common from './common.json';
import contribute from './contribute.json';
import media from './media.json';
import notifications from './notifications.json';
import translate from './translate.json';

export default {
  ...common,
  ...translate,
  ...media,
  ...contribute,
  ...boards,
  ...bookings,
  ...calls,
  ...academy,
  ...account,
  ...notifications,
};
