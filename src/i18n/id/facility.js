export const facility = {
  title: 'Faskes',
  name: 'Nama faskes',
  district: 'Kabupaten/kota',
  timeZone: 'Zona waktu',
  manager: 'Pengelola',
  role: 'Peran',
  roleHints: {
    midwife: 'Melihat dan mencatat asuhan semua pasien di faskes.',
    admin: 'Mengelola anggota dan daftar pasien, tanpa data klinis.',
  },
  edit: 'Ubah data faskes',
  saved: 'Data faskes disimpan',
  members: {
    count: '%{count} anggota aktif',
    you: 'Anda',
    former: 'Mantan anggota',
    alone: 'Undang rekan untuk merawat pasien yang sama, dari HP masing-masing.',
    offline: 'Tidak ada sinyal. Daftar ini baru bisa diubah dan diperbarui saat ada internet.',
    managerOnly: 'Hanya pengelola yang bisa mengundang atau mengeluarkan anggota.',
  },
  invitations: {
    invite: 'Undang anggota',
    submit: 'Kirim undangan',
    explanation:
      'Rekan Anda menerima kode yang berlaku 7 hari, lalu mengisinya di "Saya punya kode undangan". Mantan anggota cukup masuk lagi.',
    sent: 'Undangan dikirim',
    pending: 'Diundang, belum bergabung',
    validUntil: 'berlaku sampai %{date}',
    resend: 'Kirim ulang',
    resendHint: 'Kode baru menggantikan yang lama',
    revoke: 'Batalkan undangan',
    revokeHint: 'Kode tidak berlaku lagi',
    revoked: 'Undangan dibatalkan',
    loadFailed: 'Daftar undangan gagal diperbarui.',
  },
  removal: {
    title: 'Keluarkan anggota',
    submit: 'Keluarkan dari faskes',
    explanation:
      'Aksesnya langsung berakhir. Catatannya tetap tersimpan, dan ia bisa diundang kembali.',
    unsentRecords:
      'Pastikan semua catatannya sudah terkirim. Setelah dikeluarkan, ia tidak bisa mengirimnya lagi.',
    successor: 'Siapa yang melanjutkan pasien dan jadwal kunjungannya?',
    noSuccessor: 'Belum ada bidan lain. Pasiennya bisa dialihkan setelah ada bidan yang bergabung.',
    done: '%{name} sudah dikeluarkan',
  },
  handover: {
    title: 'Alihkan pasien',
    subtitle: 'Ganti bidan penanggung jawab',
    submit: 'Alihkan',
    explanation:
      'Ia bukan anggota lagi. Pasien yang masih atas namanya dialihkan ke bidan pilihan Anda.',
    done: 'Pasien %{name} sudah dialihkan',
  },
  join: {
    title: 'Gabung ke faskes lain',
    explanation: 'Isi kode yang dikirim ke %{destination}. Anda akan keluar dari %{name}.',
    drafts: 'Ada isian yang belum disimpan. Isian itu tidak ikut pindah ke faskes baru.',
    submit: 'Gabung',
    joined: 'Anda bergabung dengan %{name}',
    blockedTitle: 'Akun ini tidak bisa pindah',
  },
  directory: {
    filters: { active: 'Aktif', archived: 'Arsip' },
    needsOwner: 'Perlu bidan pengganti',
    transferTo: 'Alihkan ke',
    transferQuestion: 'Alihkan pasien ini?',
    transferMessage: '%{midwife} akan melanjutkan asuhan dan jadwal kunjungan %{patient}.',
    transfer: 'Alihkan',
    transferring: 'Mengalihkan pasien…',
    transferred: '%{patient} dialihkan ke %{midwife}',
    noSuccessor: 'Belum ada bidan lain. Undang lewat menu Anggota.',
    empty: {
      active: {
        title: 'Belum ada pasien',
        message: 'Pasien muncul di sini setelah ditambahkan oleh bidan di faskes Anda.',
      },
      archived: {
        title: 'Arsip masih kosong',
        message: 'Pasien yang diarsipkan bidan muncul di sini.',
      },
    },
  },
  errors: {
    already_member: 'Ia sudah menjadi anggota faskes ini.',
    too_many_invitations: 'Terlalu banyak undangan dikirim. Coba lagi dalam %{waitTime}.',
    invitation_ended: 'Undangan ini sudah dipakai atau dibatalkan. Periksa daftar anggota.',
    successor_removed: 'Bidan itu bukan anggota lagi. Pilih bidan lain.',
    cannot_remove_self: 'Anda tidak bisa mengeluarkan diri sendiri. Minta pengelola lain.',
    facility_not_empty:
      'Faskes Anda sekarang punya pasien, catatan yang belum terkirim, atau anggota lain. Minta undangan ke nomor atau e-mail lain, lalu daftar dengan undangan itu.',
  },
};
