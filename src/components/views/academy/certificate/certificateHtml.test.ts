import { buildCertificateHtml } from './certificateHtml';

const CERTIFICATE = {
  id: 'id',
  serial: 'AN-2345-6789-ABCD',
  learnerName: 'مريم',
  teacherName: 'خالد',
  courseTitle: 'الإشارة للعائلة',
  level: 'beginner',
  createdAt: '2027-01-15T12:00:00+00:00',
};
const FONTS = { heading: 'SEVBRA', regular: 'Qk9EWQ' };

test.each(['learnerName', 'teacherName', 'courseTitle'])(
  'markup in %s is escaped',
  (name) => {
    const certificate = { ...CERTIFICATE, [name]: '<img src="x">' };

    const html = buildCertificateHtml(certificate, FONTS);

    expect(html).not.toContain('<img');
    expect(html).toContain('&#60;img src=&#34;x&#34;&#62;');
  },
);

test('the date is in both languages', () => {
  const html = buildCertificateHtml(CERTIFICATE, FONTS);

  expect(html).toContain('15 يناير 2027');
  expect(html).toContain('15 January 2027');
});
