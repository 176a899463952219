import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatCompactMoney, formatMoney, parseAmount } from './money.js';

describe('parseAmount', () => {
  const cases = [
    ['250000', '250000.00'],
    ['₹2,50,000', '250000.00'],
    ['Rs. 2,50,000/-', '250000.00'],
    ['2.5 lakh', '250000.00'],
    ['1.2 Cr', '12000000.00'],
    ['50k', '50000.00'],
    ['$1,250.50', '1250.50'],
    ['1.250,50', '1250.50'],
    ['1 250,5', '1250.50'],
    ['२५०००', '25000.00'],
    ['2-3 lakh', null],
    ['1.250', null],
    ['-5', null],
    ['5 kW', null],
    ['1000000000000', null],
  ];
  for (const [text, expectedAmount] of cases) {
    test(`converts "${text}" to ${expectedAmount}`, () => {
      assert.equal(parseAmount(text), expectedAmount);
    });
  }
});

describe('formatMoney', () => {
  test('groups rupees in lakhs and crores', () => {
    assert.equal(formatMoney('12345678.00', 'INR'), '₹1,23,45,678');
  });

  test('groups other currencies in thousands', () => {
    assert.equal(formatMoney('1234567.50', 'USD'), '$1,234,567.50');
  });

  test('shows the code of a currency without a symbol', () => {
    assert.equal(formatMoney('900.00', 'AED'), 'AED 900');
  });
});

describe('formatCompactMoney', () => {
  test('abbreviates lakhs', () => {
    assert.equal(formatCompactMoney('250000.00', 'INR'), '₹2.5 L');
  });

  test('writes out less than one lakh', () => {
    assert.equal(formatCompactMoney('95000.00', 'INR'), '₹95,000');
  });
});
