"""The CSV cases are invented sentences with fictitious numbers, model-labelled."""

import csv
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from harupum.core.contact_filter import contains_contact_details


def load_cases(file_name):
    with Path(__file__).with_name(file_name).open(encoding="utf-8", newline="") as case_file:
        return [
            pytest.param(row["text"], row["expected_blocked"] == "true", id=row["category"])
            for row in csv.DictReader(case_file)
        ]


@pytest.mark.parametrize(("text", "expected_blocked"), load_cases("contact_filter_cases.csv"))
def test_classifies_labelled_sentence(text, expected_blocked):
    assert contains_contact_details(text) is expected_blocked


@given(prefix=st.text(), suffix=st.text())
def test_blocks_mobile_number_in_any_surrounding_text(prefix, suffix):
    assert contains_contact_details(f"{prefix} 010-1234-5678 {suffix}")


def test_passes_empty_text():
    assert not contains_contact_details("")


def test_passes_shift_time_after_a_word_with_010():
    assert not contains_contact_details("B-010 구역 0900-1800 근무")


def test_blocks_number_under_combining_marks():
    assert contains_contact_details("\u0336".join("010-1234-5678"))


@pytest.mark.parametrize("name", ["holdout_a", "holdout_b"])
def test_reaches_98_percent_accuracy_on_holdout_sentences(name):
    cases = [case.values for case in load_cases(f"contact_filter_{name}.csv")]

    correct_count = sum(contains_contact_details(text) is expected for text, expected in cases)

    assert correct_count / len(cases) >= 0.98
