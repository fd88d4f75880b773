export const about = {
  title: 'About Purnama',
  version: 'Version %{version}',
  limits: {
    title: 'Limits',
    judgement: {
      title: 'You make the decisions',
      text: 'Risks and alerts come only from what was recorded. No alert does not mean no risk. Follow your facility’s protocol.',
    },
    review: {
      title: 'Not clinically validated',
      text: 'The rules were compiled from secondary sources. No clinician has reviewed them.',
    },
    ctg: {
      title: 'CTG figures are estimates',
      text: 'They are not a diagnosis. In an emergency, refer without waiting for a consultation.',
    },
  },
  references: {
    title: 'Clinical references',
    care: { title: 'Antenatal and postnatal care', text: 'Buku KIA and Permenkes 21/2021' },
    score: { title: 'Risk score', text: 'Poedji Rochjati score card (KSPR)' },
    labour: { title: 'Partograph', text: 'Asuhan Persalinan Normal (APN)' },
    growth: { title: 'Fundal height and weight gain', text: 'INTERGROWTH-21st and IOM 2009' },
    ctg: { title: 'CTG', text: 'FIGO 2015' },
  },
  privacy: {
    title: 'Privacy',
    storage: {
      title: 'Where records are kept',
      text: 'Encrypted on this phone, and on the Purnama server. The app has no advertising or tracking.',
    },
    access: {
      title: 'Who can see them',
      text: 'The midwives of your facility. An admin sees only name, NIK, date of birth and midwife. An obstetrician sees only the CTG, summary and messages of a consultation.',
    },
    audit: {
      title: 'What is logged',
      text: 'The server logs who signed in, changed or downloaded records, or read a consultation as a doctor.',
    },
    retention: {
      title: 'Corrections and deletion',
      text: 'A corrected session keeps its earlier version, and an archived patient keeps her records. For questions about data, ask your facility’s manager.',
    },
  },
};
