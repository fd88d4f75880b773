export const pregnancies = {
  outcome: {
    title: 'Hasil kehamilan',
    record: 'Catat hasil kehamilan',
    type: 'Bagaimana kehamilan berakhir?',
    date: 'Tanggal berakhir',
    details: 'Rincian',
    careLocation: 'Tempat ditangani',
    save: 'Simpan hasil kehamilan',
    saved: 'Hasil kehamilan tersimpan',
    remove: 'Hapus hasil kehamilan',
    removeQuestion: 'Hapus hasil kehamilan ini?',
    removeMessage: 'Ibu kembali berstatus hamil. Kunjungan yang dibatalkan tetap batal.',
    removed: 'Hasil kehamilan dihapus',
    inLabourRecord: {
      title: 'Kelahiran sudah tercatat',
      message: 'Lihat atau koreksi di catatan persalinannya.',
    },
    openLabour: 'Ibu sedang bersalin. Jika Anda yang menolong, catat di catatan persalinannya.',
  },
  closure: {
    title: 'Tutup kehamilan',
    submit: 'Tutup kehamilan',
    saved: 'Kehamilan ditutup',
    explanation:
      'Ibu keluar dari daftar aktif. Catatannya tetap tersimpan dan dapat dibuka kembali.',
    cancelledVisits: '%{count} kunjungan terjadwal akan dibatalkan.',
    noOutcome: 'Hasil kehamilan belum dicatat.',
    noOutcomeAdvice: 'Jika Anda mengetahuinya, catat terlebih dahulu.',
  },
  errors: {
    before_last_care: 'Ada pemeriksaan atau hasil kehamilan setelah tanggal ini.',
    live_newborn_required: 'Pada lahir hidup, setidaknya satu bayi lahir hidup.',
  },
};
