cmake_minimum_required(VERSION 3.24)
project(port_harness CXX)

find_package(JNI REQUIRED COMPONENTS JVM)

set(PROJECT_ROOT ${CMAKE_CURRENT_SOURCE_DIR}/../../../..)
set(PORT_DIR ${PROJECT_ROOT}/android/app/src/main/jni)

add_library(port_harness SHARED
  PortHarness.cpp
  ${PORT_DIR}/AndroidAudioPort.cpp
  ${PORT_DIR}/JavaObject.cpp
  ${PORT_DIR}/JniAudioSystem.cpp
  ${PORT_DIR}/JniDisplayPort.cpp)
target_compile_features(port_harness PRIVATE cxx_std_20)
target_compile_options(port_harness PRIVATE -Wall -Wextra -Werror)
target_include_directories(port_harness PRIVATE ${PORT_DIR} ${PROJECT_ROOT}/engine)
target_link_libraries(port_harness PRIVATE JNI::JNI)
