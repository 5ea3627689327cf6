import dayjs from 'dayjs';
import { addDays, addMonths } from '../../src/domain/time';
import { buildDocumentFields } from '../recordFields';

const PDF = 'application/pdf';
const JPEG = 'image/jpeg';
const ISSUER = 'Republic of Examplia';

const formatDate = (date) => dayjs(date).format('D MMM YYYY').toUpperCase();

function buildDocument(fields, mimeType, pages) {
  return {
    fields: buildDocumentFields({ type: 'other', folderId: 'other', ...fields }),
    file: { mimeType, pages },
  };
}

function buildCard(holder, { kind, color, mimeType = JPEG, extraPages = [], ...fields }) {
  const cardFields = [
    ['Name', holder],
    ['Number', fields.docNumber],
    fields.expiryDate
      ? ['Expires', formatDate(fields.expiryDate)]
      : ['Issued', formatDate(fields.issueDate)],
  ];
  return buildDocument({ folderId: 'identity', ...fields }, mimeType, [
    { layout: 'card', issuer: ISSUER, kind, color, fields: cardFields },
    ...extraPages,
  ]);
}

function buildLetter({ issuer, kind, color, rows, ...fields }) {
  return buildDocument(fields, PDF, [
    { layout: 'letter', title: fields.title, issuer, kind, color, fields: rows },
  ]);
}

function buildBoardingPass(holder, { route, flight, date, time, seat, ...fields }) {
  const passFields = [
    ['Passenger', holder],
    ['Flight', flight],
    ['Seat', seat],
    ['Date', formatDate(date)],
    ['Departs', time],
    ['Gate', 'B32'],
  ];
  return buildDocument(
    { type: 'itinerary', folderId: 'travel', tags: ['trip', 'lisbon'], ...fields },
    PDF,
    [
      {
        layout: 'boardingPass',
        issuer: 'Example Air',
        kind: 'Boarding pass',
        color: 'blue',
        route,
        fields: passFields,
      },
    ],
  );
}

/** Returns Alex's documents by id, dated relative to `today`. */
export function buildAlexDocuments(today) {
  const holder = 'SAMPLE, ALEX';
  const getPinTime = (minute) => `${addDays(today, -1)}T09:0${minute}:00.000Z`;
  const passportExpiry = addDays(today, 93);
  const observationsPage = {
    layout: 'letter',
    issuer: ISSUER,
    kind: 'Passport',
    color: 'plum',
    title: 'Observations',
    fields: [
      ['Holder', holder],
      ['Place of birth', 'Sampleton'],
      ['Authority', 'Passport Office'],
    ],
  };
  return {
    passport: buildCard(holder, {
      title: 'Alex’s passport',
      type: 'passport',
      kind: 'Passport',
      color: 'plum',
      mimeType: PDF,
      extraPages: [observationsPage],
      tags: ['trip', 'family'],
      docNumber: 'XS2047719',
      issueDate: addMonths(passportExpiry, -120),
      expiryDate: passportExpiry,
      expiryReminderDays: 30,
      reminderStyle: 'urgent',
      pinnedAt: getPinTime(1),
    }),
    'boarding-pass': buildBoardingPass(holder, {
      title: 'Boarding pass',
      route: ['LHR', 'LIS'],
      flight: 'EX 204',
      date: today,
      time: '18:40',
      seat: '14A',
      pinnedAt: getPinTime(2),
    }),
    'national-id': buildCard(holder, {
      title: 'National ID',
      type: 'national_id',
      kind: 'Identity card',
      color: 'green',
      docNumber: 'ID5530412',
      issueDate: addMonths(today, -30),
      expiryDate: addMonths(today, 90),
      expiryReminderDays: 90,
      pinnedAt: getPinTime(3),
    }),
    'driving-licence': buildCard(holder, {
      title: 'Driving licence',
      kind: 'Driving',
      color: 'blue',
      tags: ['car'],
      docNumber: 'DL8841207',
      issueDate: addMonths(today, -120),
      expiryDate: addDays(today, -6),
      notes: 'Renew online with a new photo.',
    }),
    'work-visa': buildCard(holder, {
      title: 'Work visa',
      type: 'visa',
      kind: 'Visa',
      color: 'green',
      mimeType: PDF,
      folderId: 'travel',
      tags: ['trip', 'work'],
      docNumber: 'V00731954',
      issueDate: addMonths(today, -23),
      expiryDate: addDays(today, 20),
      expiryReminderDays: 7,
    }),
    'tax-card': buildCard(holder, {
      title: 'Tax card',
      type: 'tax_id',
      kind: 'Tax card',
      color: 'amber',
      tags: ['money'],
      docNumber: '291448063',
      issueDate: addMonths(today, -50),
    }),
    'hotel-booking': buildLetter({
      title: 'Lisbon hotel booking',
      type: 'itinerary',
      folderId: 'travel',
      tags: ['trip', 'lisbon'],
      docNumber: 'HB-60218',
      issuer: 'Hotel Exemplo',
      kind: 'Booking',
      color: 'amber',
      rows: [
        ['Guest', 'Alex Sample'],
        ['Check-in', formatDate(today)],
        ['Check-out', formatDate(addDays(today, 4))],
        ['Room', 'Double, river view'],
      ],
    }),
    'tenancy-agreement': buildLetter({
      title: 'Tenancy agreement',
      tags: ['home'],
      expiryDate: addMonths(today, 8),
      expiryReminderDays: 90,
      issuer: 'Example Homes',
      kind: 'Contract',
      color: 'plum',
      rows: [
        ['Tenant', 'Alex Sample'],
        ['Address', '12 Sample Street'],
        ['Ends', formatDate(addMonths(today, 8))],
      ],
    }),
  };
}

/** Returns Sam's documents by id, dated relative to `today`. */
export function buildSamDocuments(today) {
  const holder = 'DEMO, SAM';
  return {
    'sam-passport': buildCard(holder, {
      title: 'Sam’s passport',
      type: 'passport',
      kind: 'Passport',
      color: 'plum',
      tags: ['trip'],
      docNumber: 'XS3315082',
      issueDate: addMonths(today, -40),
      expiryDate: addMonths(today, 80),
      expiryReminderDays: 180,
      pinnedAt: `${addDays(today, -1)}T09:00:00.000Z`,
    }),
    'return-flights': buildBoardingPass(holder, {
      title: 'Return flights',
      route: ['LIS', 'LHR'],
      flight: 'EX 207',
      date: addDays(today, 4),
      time: '11:15',
      seat: '22C',
    }),
    'travel-insurance': buildLetter({
      title: 'Travel insurance',
      folderId: 'travel',
      tags: ['trip'],
      docNumber: 'TI-448120',
      expiryDate: addDays(today, 12),
      expiryReminderDays: 7,
      issuer: 'Example Mutual',
      kind: 'Policy',
      color: 'green',
      rows: [
        ['Insured', 'Sam Demo, Alex Sample'],
        ['Region', 'Europe'],
        ['Valid until', formatDate(addDays(today, 12))],
      ],
    }),
  };
}
