from fastapi import APIRouter

from gavelpaw.api.error_responses import declare_errors
from gavelpaw.auth.dependencies import UserId
from gavelpaw.board.schemas import Board
from gavelpaw.board.service import read_board
from gavelpaw.context import Context
from gavelpaw.errors import ErrorCode

router = APIRouter(tags=["board"], responses=declare_errors(ErrorCode.UNAUTHORIZED))


@router.get("/board")
async def get_board(context: Context, user_id: UserId) -> Board:
    async with context.database.connect() as connection:
        return await read_board(connection, user_id=user_id)
