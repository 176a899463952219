import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildEmailUrl, buildSmsUrl, buildWhatsAppUrl } from './contactLinks.js';

test('percent-encodes reserved characters, emoji and line breaks for WhatsApp', () => {
  assert.equal(
    buildWhatsAppUrl('+919800000001', 'Hi Rao & Sons 🙏\n3+2 kW, 10% off #1'),
    'whatsapp://send?phone=919800000001&text=Hi%20Rao%20%26%20Sons%20%F0%9F%99%8F%0A3%2B2%20kW%2C%2010%25%20off%20%231',
  );
});

test('replaces an unpaired surrogate instead of throwing', () => {
  assert.equal(
    buildWhatsAppUrl('+919800000001', '\uD83D'),
    'whatsapp://send?phone=919800000001&text=%EF%BF%BD',
  );
});

test('separates the SMS body with ? on Android', () => {
  assert.equal(
    buildSmsUrl('+919800000001', 'Hi there', 'android'),
    'sms:+919800000001?body=Hi%20there',
  );
});

test('separates the SMS body with & on iOS', () => {
  assert.equal(
    buildSmsUrl('+919800000001', 'Hi there', 'ios'),
    'sms:+919800000001&body=Hi%20there',
  );
});

test('percent-encodes the reserved characters of an email address', () => {
  assert.equal(buildEmailUrl('a?cc=b@example.com'), 'mailto:a%3Fcc%3Db@example.com');
});
