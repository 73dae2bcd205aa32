cmake_minimum_required(VERSION 3.22)
project(DecodeRaw CXX)

add_compile_options(-O2 -Wall -Wextra -Werror)
add_subdirectory(../../../modules/raw-import/libraw libraw)
add_executable(decode_raw main.cpp)
target_link_libraries(decode_raw RawImage)
