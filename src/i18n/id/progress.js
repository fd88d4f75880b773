export const progress = {
  partograph: {
    alertLine: 'Garis waspada',
    actionLine: 'Garis bertindak',
    birth: 'Lahir %{time}',
    descent: 'Penurunan (perlimaan)',
    durations: {
      short: '< 20 detik',
      medium: '20–40 detik',
      long: '> 40 detik',
      untimed: 'Lama tidak dicatat',
    },
    summary: 'Grafik %{label}: %{count} nilai, terakhir %{value} pukul %{time}.',
    notices: {
      empty: 'Belum ada observasi. Tambahkan observasi untuk memulai grafik.',
      latent: 'Grafik pembukaan dimulai pada fase aktif, saat pembukaan 4 cm.',
      ended: 'Tidak ada pembukaan 4 cm atau lebih yang tercatat pada persalinan ini.',
    },
  },
};
