export const home = {
  greetings: {
    morning: 'Selamat pagi, Bidan %{name}',
    midday: 'Selamat siang, Bidan %{name}',
    afternoon: 'Selamat sore, Bidan %{name}',
    evening: 'Selamat malam, Bidan %{name}',
  },
  empty: {
    title: 'Belum ada pasien',
    message:
      'Isi HPHT, lalu usia kehamilan, HPL, dan faktor risiko dihitung otomatis. Bisa tanpa internet.',
    action: 'Tambah pasien pertama',
  },
  cohortReport: 'Laporan kohort — segera hadir',
  all: 'Semua',
  allCount: 'Semua (%{total})',
  today: { title: 'Kunjungan hari ini', empty: 'Tidak ada kunjungan hari ini' },
  late: {
    title: 'Perlu dihubungi',
    overdue: '%{kind} terlambat, kemarin %{time}',
    missed: '%{kind} terlewat %{count} hari',
  },
  groups: {
    alert: 'Rujuk segera',
    intrapartum: 'Sedang bersalin',
    referred: 'Dirujuk, menunggu kabar',
    recheck: 'Perlu kontrol ulang',
    pastEdd: 'Lewat HPL',
    dueSoon: 'HPL dalam 14 hari',
  },
  observedBirths: 'Pemantauan 2 jam pascasalin',
  nextObservation: 'Observasi berikutnya %{time}',
  observationDue: 'Sudah waktunya observasi',
  daysPastEdd: 'lewat %{count} hari',
  edd: 'HPL %{date}',
};
