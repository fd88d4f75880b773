"""The fictional patients of the demo facility. Day counts are relative to today."""

from dataclasses import dataclass, field
from typing import Any


@dataclass(frozen=True)
class DemoPatient:
    name: str
    age_years: int
    gravida_para_abortus: tuple[int, int, int]
    days_since_lmp: int | None
    height_cm: int = 155
    latest_findings: dict[str, Any] = field(default_factory=dict)
    manual_risk_codes: tuple[str, ...] = ()
    has_previous_caesarean: bool = False
    months_since_last_birth: int = 50
    days_since_last_anc: int = 12
    # (day offset, local hour)
    next_visit: tuple[int, float] | None = None
    is_in_labour: bool = False
    postnatal_day: int | None = None
    referral_reason: str | None = None
    is_owned_by_colleague: bool = False


DEMO_PATIENTS = [
    DemoPatient(
        "Siti Rahmawati",
        38,
        (3, 2, 0),
        228,
        days_since_last_anc=7,
        next_visit=(0, 9),
        latest_findings={"bpSys": 150, "bpDia": 95, "hbGdl": 10.2},
    ),
    DemoPatient("Nurhayati", 29, (2, 1, 0), 295, days_since_last_anc=1),
    DemoPatient("Maria Kolo", 24, (1, 0, 0), 290, days_since_last_anc=4, next_visit=(0, 13)),
    DemoPatient("Ni Luh Sari", 27, (2, 1, 0), 281, postnatal_day=5, next_visit=(0, 10.5)),
    DemoPatient(
        "Dewi Lestari",
        19,
        (1, 0, 0),
        128,
        days_since_last_anc=31,
        next_visit=(-3, 8.5),
        latest_findings={"muacCm": 22.5},
    ),
    DemoPatient("Rina Marlina", 26, (1, 0, 0), 276, is_in_labour=True),
    DemoPatient(
        "Yuliana Bria",
        33,
        (3, 2, 0),
        243,
        days_since_last_anc=1,
        latest_findings={"bpSys": 165, "bpDia": 110, "proteinuria": "+2", "oedema": True},
    ),
    DemoPatient(
        "Euis Komariah",
        36,
        (5, 4, 0),
        236,
        days_since_last_anc=2,
        manual_risk_codes=("bleeding_in_pregnancy",),
        referral_reason="Perdarahan tanpa nyeri, dugaan plasenta previa",
    ),
    DemoPatient(
        "Fitri Handayani", 31, (2, 1, 0), 268, has_previous_caesarean=True, next_visit=(1, 9)
    ),
    DemoPatient(
        "Sri Wahyuni",
        28,
        (2, 1, 0),
        205,
        manual_risk_codes=("multiple_pregnancy",),
        next_visit=(2, 10),
        latest_findings={"secondFetusFhrBpm": 152, "fundalCm": 32},
    ),
    DemoPatient(
        "Wulan Purnamasari",
        23,
        (1, 0, 0),
        262,
        days_since_last_anc=3,
        next_visit=(4, 9),
        latest_findings={"presentation": "breech"},
    ),
    DemoPatient("Aminah", 30, (2, 1, 0), None, next_visit=(3, 11)),
    DemoPatient("Lilis Suryani", 25, (1, 0, 0), 180, height_cm=143, next_visit=(16, 9)),
    DemoPatient(
        "Ratih Kumala", 27, (2, 1, 0), 150, months_since_last_birth=19, next_visit=(16, 10)
    ),
    DemoPatient("Putri Anggraini", 22, (1, 0, 0), 62, days_since_last_anc=5, next_visit=(23, 9)),
    DemoPatient("Indah Permata", 29, (2, 0, 1), 84, next_visit=(16, 11)),
    DemoPatient(
        "Kartika Sari", 34, (3, 2, 0), 214, manual_risk_codes=("diabetes",), next_visit=(2, 8.5)
    ),
    DemoPatient(
        "Neneng Hasanah",
        32,
        (3, 2, 0),
        190,
        manual_risk_codes=("hepatitis_b",),
        latest_findings={"hbsagResult": "reactive"},
    ),
    DemoPatient("Mega Utami", 24, (1, 0, 0), 110, next_visit=(15, 9)),
    DemoPatient("Desi Ratnasari", 28, (2, 1, 0), 272, days_since_last_anc=6, next_visit=(1, 10.5)),
    DemoPatient("Tuti Alawiyah", 30, (3, 2, 0), 297, postnatal_day=20, next_visit=(15, 10)),
    DemoPatient("Yanti Simanjuntak", 26, (1, 0, 0), 324, postnatal_day=45),
    DemoPatient(
        "Halimah",
        21,
        (1, 0, 0),
        165,
        days_since_last_anc=34,
        next_visit=(-6, 9),
        latest_findings={"hbGdl": 9.4},
    ),
    DemoPatient("Novi Oktaviani", 27, (2, 1, 0), 222, next_visit=(2, 13)),
    DemoPatient("Eka Susanti", 31, (2, 1, 0), 140, is_owned_by_colleague=True, next_visit=(0, 11)),
    DemoPatient("Rohimah", 41, (4, 3, 0), 250, is_owned_by_colleague=True, next_visit=(2, 9)),
    DemoPatient("Anisa Fauziah", 25, (1, 0, 0), 95, is_owned_by_colleague=True),
    DemoPatient(
        "Marta Wenda",
        29,
        (2, 1, 0),
        200,
        is_owned_by_colleague=True,
        manual_risk_codes=("malaria",),
    ),
    DemoPatient("Imas Masitoh", 33, (3, 2, 0), 288, is_owned_by_colleague=True, postnatal_day=10),
    DemoPatient("Citra Maharani", 26, (1, 0, 0), 233, is_owned_by_colleague=True),
]
