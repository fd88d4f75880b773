"""The 48 risk factors. The thresholds of the auto rules are data in `risk-catalogue.json`."""

from importlib.resources import files
from typing import Literal

from purnama.schemas import ApiModel


class RiskLabel(ApiModel):
    id: str
    en: str


class RiskGroup(ApiModel):
    code: str
    severity: Literal["red", "amber"]
    label: RiskLabel


class RiskCondition(ApiModel):
    fact: str
    operator: Literal["<", ">", ">=", "=="]
    value: bool | int | float


class KsprItem(ApiModel):
    item_code: str
    score: int


class RiskFactor(ApiModel):
    """An auto factor is active when any condition of its `rule` holds."""

    code: str
    group: str
    label: RiskLabel
    auto: bool
    rule: tuple[RiskCondition, ...] = ()
    kspr: KsprItem | None = None
    sensitive: bool = False
    ends_with_pregnancy: bool = False


class RiskCatalogue(ApiModel):
    groups: list[RiskGroup]
    factors: list[RiskFactor]


CATALOGUE = RiskCatalogue.model_validate_json(
    files("purnama.risks").joinpath("risk-catalogue.json").read_bytes()
)
MANUAL_FACTOR_CODES = {factor.code for factor in CATALOGUE.factors if not factor.auto}
RED_GROUP_CODES = {group.code for group in CATALOGUE.groups if group.severity == "red"}
RED_FACTOR_CODES = {factor.code for factor in CATALOGUE.factors if factor.group in RED_GROUP_CODES}
