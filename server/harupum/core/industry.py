from enum import StrEnum


class Industry(StrEnum):
    CONSTRUCTION = "construction"
    LOGISTICS = "logistics"
    MANUFACTURING = "manufacturing"
    DELIVERY = "delivery"
    CLEANING = "cleaning"
