export const risks = {
  title: 'Faktor risiko',
  severities: { red: 'Merah', amber: 'Kuning' },
  views: { active: 'Aktif %{count}', all: 'Semua %{count}' },
  markedBy: 'Ditandai oleh %{name}',
  clearedBy: 'dinonaktifkan oleh %{name}',
  sensitive: 'Rahasia',
  search: {
    placeholder: 'Cari faktor risiko',
    close: 'Tutup pencarian',
    noMatchTitle: 'Faktor tidak ditemukan',
    noMatchMessage: 'Coba kata lain atau nama kelompoknya.',
  },
  empty: {
    message: 'Faktor otomatis mengikuti hasil pemeriksaan. Faktor lain Anda tandai sendiri.',
    action: 'Lihat semua faktor',
  },
  readOnly: {
    closed: 'Kehamilan ini sudah ditutup. Buka kembali untuk mengubah faktornya.',
    archived: 'Pasien ini diarsipkan. Pulihkan dahulu untuk mengubah faktornya.',
  },
  kspr: {
    showItems: 'Rincian skor',
    item: 'Nomor %{itemCode}',
    total: 'Jumlah skor',
    legend: 'Kartu Skor Poedji Rochjati: 2 KRR, 6 sampai 10 KRT, 12 atau lebih KRST.',
    ended: 'Skor KSPR hanya berlaku selama kehamilan.',
  },
  feedback: {
    marked: 'Faktor risiko ditandai',
    cleared: 'Faktor risiko dinonaktifkan',
    dismissed: 'Saran diabaikan',
  },
};
