"""Builders of response bodies in each source's format. All values are invented."""

from xml.sax.saxutils import escape

API_KEY = "test+key/0123456789"


def build_work24_row(**overrides):
    """Build a `wanted` element. An override of None omits that element."""
    values = {
        "wantedAuthNo": "K100002701070001",
        "company": "(주)가온건설",
        "title": "신축 현장 보통인부",
        "salTpNm": "일급",
        "sal": "165000원",
        "minSal": "165000",
        "maxSal": "0",
        "region": "경기 평택시",
        "holidayTpNm": "주6일근무",
        "minEdubg": "학력무관",
        "career": "관계없음",
        "regDt": "27-01-07",
        "closeDt": "27-01-29",
        "wantedInfoUrl": "https://www.work24.example/job?wantedAuthNo=K1&infoTypeCd=VALIDATION",
        "wantedMobileInfoUrl": "https://m.work24.example/job?wantedAuthNo=K1&infoTypeCd=VALIDATION",
        "strtnmCd": "412200000001",
        "empTpCd": "20",
        "jobsCd": "706000",
    } | overrides
    elements = (f"<{tag}>{escape(text)}</{tag}>" for tag, text in values.items() if text)
    return f"<wanted>{''.join(elements)}</wanted>"


def build_work24_page(rows, total=None):
    return (
        '<?xml version="1.0" encoding="UTF-8"?>'
        f"<wantedRoot><total>{total or len(rows)}</total>{''.join(rows)}</wantedRoot>"
    )


def build_work24_message(code, message):
    return f"<wantedRoot><message>{message}</message><messageCd>{code}</messageCd></wantedRoot>"


def build_saramin_row(**overrides):
    return {
        "id": "70000001",
        "url": "http://www.saramin.example/view?rec_idx=70000001",
        "active": 1,
        "company": {"detail": {"name": "누리로지스(주)"}},
        "position": {
            "title": "야간 사원 모집",
            "location": {"name": "인천 &gt; 인천전체,경기 &gt; 용인시 처인구"},
            "job-type": {"code": "2,5", "name": "계약직,아르바이트"},
            "job-code": {"code": "1,2,3", "name": "입출고,검수"},
            "experience-level": {"code": 0, "name": "경력무관"},
            "required-education-level": {"code": "0", "name": "학력무관"},
        },
        "salary": {"code": "99", "name": "면접후 결정"},
        "posting-timestamp": "1799249400",  # 2027-01-07 00:30 in Korea
        "expiration-timestamp": "1801407599",  # 2027-01-31 23:59:59 in Korea
        "close-type": {"code": "1"},
    } | overrides


def build_saramin_page(rows, total=None):
    return {"jobs": {"count": len(rows), "start": 0, "total": str(total or len(rows)), "job": rows}}


def build_jobaba_row(**overrides):
    return {
        "ENTRPRS_NM": "다온정밀",
        "PBANC_CONT": "주간 사원 모집",
        "SALARY_COND": "월급 240만원 ~ 260만원",
        "PBANC_FORM_DIV": "계약직",
        "WORK_REGION_CD_CONT": "4161",
        "WORK_REGION_CONT": "광주시",
        "CAREER_DIV": "신입",
        "ACDMCR_DIV": "학력무관",
        "RECRUT_FIELD_CD_NM": "890001",
        "RCPT_BGNG_DE": "20270106",
        "RCPT_END_DE": "20270205",
        "URL": "https://job.gg.example/detail?seq=1",
    } | overrides


def build_jobaba_page(rows, total=None):
    head = [
        {"list_total_count": total or len(rows)},
        {"RESULT": {"CODE": "INFO-000", "MESSAGE": "정상 처리되었습니다."}},
    ]
    return {"GGJOBABARECRUSTM": [{"head": head}, {"row": rows}]}
