"""The texts of the account messages. None holds patient data."""

from dataclasses import dataclass


@dataclass(frozen=True)
class MessageText:
    subject: str
    text: str


# Keyed by language: "id" and "en". An SMS has no subject.
MessageTemplate = dict[str, MessageText]

VERIFICATION_CODE = {
    "id": MessageText(
        "Kode verifikasi Purnama",
        "Kode Purnama Anda: $code. Berlaku 10 menit. Jangan berikan kepada siapa pun.",
    ),
    "en": MessageText(
        "Your Purnama verification code",
        "Your Purnama code is $code. It is valid for 10 minutes. Do not share it with anyone.",
    ),
}
PASSWORD_RESET_CODE = {
    "id": MessageText(
        "Atur ulang kata sandi Purnama",
        "Kode untuk mengatur ulang kata sandi Purnama Anda: $code. Berlaku 10 menit. "
        "Abaikan pesan ini jika Anda tidak memintanya.",
    ),
    "en": MessageText(
        "Reset your Purnama password",
        "The code to reset your Purnama password is $code. It is valid for 10 minutes. "
        "Ignore this message if you did not ask for it.",
    ),
}
ACCOUNT_EXISTS = {
    "id": MessageText(
        "Anda sudah memiliki akun Purnama",
        "Anda sudah memiliki akun Purnama, jadi tidak perlu mendaftar lagi. "
        "Buka aplikasi lalu pilih Masuk.",
    ),
    "en": MessageText(
        "You already have a Purnama account",
        "You already have a Purnama account, so there is no need to register again. "
        "Open the app and sign in.",
    ),
}
ACCOUNT_MISSING = {
    "id": MessageText(
        "Anda belum memiliki akun Purnama",
        "Anda meminta kode Purnama, tetapi belum memiliki akun. Buka aplikasi lalu pilih Daftar.",
    ),
    "en": MessageText(
        "You have no Purnama account yet",
        "You asked for a Purnama code, but you have no account yet. Open the app and register.",
    ),
}
FACILITY_INVITATION = {
    "id": MessageText(
        "Undangan bergabung di Purnama",
        "Anda diundang bergabung dengan $facility di aplikasi Purnama. "
        "Kode undangan: $code. Berlaku 7 hari.",
    ),
    "en": MessageText(
        "Your invitation to Purnama",
        "You are invited to join $facility in the Purnama app. "
        "Invitation code: $code. It is valid for 7 days.",
    ),
}
OBSTETRICIAN_INVITATION = {
    "id": MessageText(
        "Undangan dokter konsultan Purnama",
        "Anda diundang menjadi dokter konsultan di aplikasi Purnama. "
        "Daftar dengan kode undangan: $code. Berlaku 7 hari.",
    ),
    "en": MessageText(
        "Your invitation to consult in Purnama",
        "You are invited to be a consultant obstetrician in the Purnama app. "
        "Register with invitation code: $code. It is valid for 7 days.",
    ),
}
