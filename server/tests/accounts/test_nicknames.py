import pytest


def check_nickname(client, nickname):
    return client.get("/auth/nickname-availability", query_string={"nickname": nickname})


@pytest.mark.parametrize(
    "nickname", ["일꾼", "a" * 12, "ㅋㅋ_99", "Nguyễn", "สมศักดิ์", "सुनिल", "王伟"]
)
def test_letters_digits_and_underscores_of_any_script_are_allowed(visitor_client, nickname):
    assert check_nickname(visitor_client, nickname).json == {"isAvailable": True}


@pytest.mark.parametrize(
    "nickname",
    ["", "가", "a" * 13, "일 꾼", "일꾼😀", "일꾼\u200b", "일꾼\u3164", "일꾼\ufe0f", "\u0301a"],
)
def test_wrong_length_or_character_is_refused(visitor_client, nickname):
    assert check_nickname(visitor_client, nickname).json["code"] == "validation_failed"


@pytest.mark.parametrize("nickname", ["운영자1", "진짜관리자", "ADMIN", "ａｄｍｉｎ", "mod_erator"])
def test_reserved_word_is_refused(visitor_client, nickname):
    assert "reserved" in check_nickname(visitor_client, nickname).json["details"]["nickname"][0]


def test_phone_number_is_refused(visitor_client):
    error = check_nickname(visitor_client, "01012345678").json

    assert error["code"] == "contact_details_detected"
    assert error["details"] == {"nickname": ["Remove contact details."]}


def test_nickname_is_available_only_to_its_owner(member, member_client, visitor_client):
    assert check_nickname(member_client, member.nickname).json["isAvailable"] is True
    assert check_nickname(visitor_client, member.nickname).json["isAvailable"] is False


def test_member_changes_nickname(member_client):
    member_client.patch("/me", json={"nickname": "새이름"})

    assert member_client.get("/me").json["nickname"] == "새이름"


def test_change_to_a_taken_nickname_is_refused(member_client, other_member):
    response = member_client.patch("/me", json={"nickname": other_member.nickname})

    assert (response.status_code, response.json["code"]) == (409, "nickname_in_use")
