export const about = {
  title: 'Tentang Purnama',
  version: 'Versi %{version}',
  limits: {
    title: 'Batasan',
    judgement: {
      title: 'Keputusan tetap di tangan Anda',
      text: 'Risiko dan peringatan hanya berasal dari data yang dicatat. Tanpa peringatan bukan berarti tanpa risiko. Ikuti SOP faskes Anda.',
    },
    review: {
      title: 'Belum divalidasi secara klinis',
      text: 'Aturannya disusun dari sumber sekunder dan belum ditinjau tenaga klinis.',
    },
    ctg: {
      title: 'Angka CTG adalah perkiraan',
      text: 'Angka itu bukan diagnosis. Dalam keadaan darurat, rujuk tanpa menunggu konsultasi.',
    },
  },
  references: {
    title: 'Acuan klinis',
    care: { title: 'Asuhan kehamilan dan nifas', text: 'Buku KIA dan Permenkes 21/2021' },
    score: { title: 'Skor risiko', text: 'Kartu Skor Poedji Rochjati (KSPR)' },
    labour: { title: 'Partograf', text: 'Asuhan Persalinan Normal (APN)' },
    growth: { title: 'TFU dan kenaikan BB', text: 'INTERGROWTH-21st dan IOM 2009' },
    ctg: { title: 'CTG', text: 'FIGO 2015' },
  },
  privacy: {
    title: 'Privasi',
    storage: {
      title: 'Tempat catatan disimpan',
      text: 'Terenkripsi di HP ini, dan di server Purnama. Aplikasi ini tanpa iklan dan pelacak.',
    },
    access: {
      title: 'Siapa yang bisa melihat',
      text: 'Bidan di faskes Anda. Admin hanya melihat nama, NIK, tanggal lahir, dan bidannya. Dokter SpOG hanya melihat CTG, ringkasan, dan pesan dalam konsultasi.',
    },
    audit: {
      title: 'Aktivitas yang tercatat',
      text: 'Server mencatat siapa yang masuk, mengubah atau mengunduh catatan, dan dokter yang membuka konsultasi.',
    },
    retention: {
      title: 'Koreksi dan penghapusan',
      text: 'Versi lama pemeriksaan yang dikoreksi dan catatan pasien yang diarsipkan tetap disimpan. Untuk pertanyaan tentang data, hubungi pengelola faskes.',
    },
  },
};
